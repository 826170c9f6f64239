import { answerParent } from '../sideProcess';
import { rewritePhoto } from './rewritePhoto';

answerParent(rewritePhoto);
