import KindChip from './KindChip';
import KindColumns from './KindColumns';

const KindFilterBar = () => <KindColumns>{(kind) => <KindChip kind={kind} />}</KindColumns>;

export default KindFilterBar;
