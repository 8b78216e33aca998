import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../components/app_context';
import useExportDestination from '../../components/hooks/use_export_destination';
import {classifyReportError} from '../../stores/report_errors';

/** Returns `exportReport(format)`, the `activeFormat` being exported, and the last `failure`. */
export default function useReportExport(report) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {toast} = useServices();
  const chooseDestination = useExportDestination();
  const [activeFormat, setActiveFormat] = useState(null);
  const [failure, setFailure] = useState(null);
  // A second tap can arrive before the buttons render as disabled.
  const isExportingRef = useRef(false);

  useEffect(
    () => navigation.addListener('blur', () => setFailure(null)),
    [navigation],
  );

  function showFailure(reason) {
    // The user may have left while the file was being written.
    if (navigation.isFocused()) {
      setFailure(reason);
    } else {
      toast.showMessage(t(`reportBuilder.errors.${reason}`));
    }
  }

  async function exportReport(format) {
    const destination = await chooseDestination();
    if (!destination || isExportingRef.current) {
      return;
    }
    isExportingRef.current = true;
    setActiveFormat(format);
    setFailure(null);
    try {
      const result = await report.exportReport(t, {format, destination});
      if (destination === 'save' && result === 'completed') {
        toast.showMessage(t('reportBuilder.saved'));
      }
    } catch (error) {
      showFailure(classifyReportError(error));
    }
    isExportingRef.current = false;
    setActiveFormat(null);
  }

  return {activeFormat, failure, exportReport};
}
