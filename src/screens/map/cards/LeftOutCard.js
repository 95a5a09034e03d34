import { useSelect } from '../../../state/hooks';
import { selectLeftOut } from '../../../state/selectors/gaps';
import OperatorLink from '../../shared/OperatorLink';
import { leftOutText } from '../../shared/resultText';
import MessageCard from './MessageCard';

const LeftOutCard = (props) => {
  const operators = useSelect(selectLeftOut);
  return (
    <MessageCard text={leftOutText(operators)} {...props}>
      {operators.map((provider) => (
        <OperatorLink key={provider.id} provider={provider} gold />
      ))}
    </MessageCard>
  );
};

export default LeftOutCard;
