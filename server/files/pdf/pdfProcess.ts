import { answerParent } from '../sideProcess';
import { drawPdf } from './drawPdf';

answerParent(drawPdf);
