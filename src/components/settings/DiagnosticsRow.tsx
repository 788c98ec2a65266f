import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { diagnostics } from '@/session/diagnostics';
import { showFailure, showToast } from '@/session/toast';
import { Copy } from '../icons';
import { Row } from '../Rows';

export function DiagnosticsRow(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();

  async function copy(): Promise<void> {
    if (!(await setStringAsync(diagnostics(services))))
      throw new Error('The clipboard took nothing');
    showToast({
      kind: 'done',
      message: t('settings.diagnosticsCopied'),
      detail: t('settings.diagnosticsBody'),
    });
  }

  return (
    <Row
      icon={Copy}
      hint={null}
      label={t('settings.diagnostics')}
      onPress={() => void copy().catch(showFailure)}
    />
  );
}
