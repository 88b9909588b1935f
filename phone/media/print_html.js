import {unlink} from '@dr.pogodin/react-native-fs';
import {printToFileAsync} from 'expo-print';
import {Platform} from 'react-native';
import Printer from 'react-native-print';
import {waitForModalDismissal} from '../platform/modal_dismissal';

// In points.
const PAGE_MARGINS = {top: 48, right: 48, bottom: 48, left: 48};

export async function printHtml({title: jobName, html}) {
  if (Platform.OS === 'android') {
    await Printer.print({jobName, html});
    return;
  }
  // On iOS, react-native-print lays HTML out with UIMarkupTextPrintFormatter,
  // which omits images, so it is given a PDF instead.
  const {uri} = await printToFileAsync({html, margins: PAGE_MARGINS});
  const filePath = decodeURI(uri).replace('file://', '');
  try {
    await waitForModalDismissal();
    await Printer.print({jobName, filePath});
  } finally {
    await unlink(filePath);
  }
}
