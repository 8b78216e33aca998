import careerChange from './topics/career_change';
import character from './topics/character';
import home from './topics/home';
import juniors from './topics/juniors';
import love from './topics/love';
import money from './topics/money';
import parents from './topics/parents';
import relationships from './topics/relationships';
import talents from './topics/talents';
import turningPoints from './topics/turning_points';
import wellBeing from './topics/well_being';
import work from './topics/work';

export default {
  character,
  talents,
  work,
  careerChange,
  money,
  love,
  home,
  relationships,
  parents,
  juniors,
  wellBeing,
  turningPoints,
};
