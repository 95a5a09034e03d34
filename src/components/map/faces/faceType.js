import { BOLD } from '../../../theme/fonts';

export const FACE_TYPE = { fontFamily: BOLD, letterSpacing: -0.3, textAlign: 'center' };
