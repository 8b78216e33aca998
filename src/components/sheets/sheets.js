import {registerSheet} from 'react-native-actions-sheet';
import TermSheet, {TERM_SHEET_ID} from '../glossary/term_sheet';

registerSheet(TERM_SHEET_ID, TermSheet);
