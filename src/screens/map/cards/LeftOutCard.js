import SmallPill from '../../../components/common/SmallPill';
import { useSelect } from '../../../state/hooks';
import { selectLeftOut } from '../../../state/selectors/gaps';
import OperatorLink from '../../shared/OperatorLink';
import { leftOutText } from '../../shared/resultText';
import { useEmptiness } from '../../shared/useEmptiness';
import MessageCard from './MessageCard';

/** If filters hide the other operators' garages, this card says that too. */
const LeftOutCard = (props) => {
  const emptiness = useEmptiness();
  const hidden = emptiness?.reason === 'leftOut' ? emptiness : null;
  const operators = useSelect(selectLeftOut);
  return (
    <MessageCard
      text={[leftOutText(operators), hidden?.text].filter(Boolean).join('\n')}
      {...props}
    >
      {operators.map((provider) => (
        <OperatorLink key={provider.id} provider={provider} gold />
      ))}
      {hidden?.actions.map((action) => (
        <SmallPill key={action.label} flat {...action} />
      ))}
    </MessageCard>
  );
};

export default LeftOutCard;
