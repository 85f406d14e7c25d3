import { format } from 'date-fns/format';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/AppText.js';
import { StatusLabel } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { useConfirmation } from '../../components/overlays/Dialog.js';
import { Row, Stack } from '../../components/Stack.js';
import { MAX_FAILURE_COUNT } from '../../models/uploadQueue.js';
import { selectIsSessionExpired } from '../../stores/createAccountStore.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { UNREADABLE_STOPS_QUESTION } from './questions.js';

const STATUS_LABELS = {
  draft: { icon: 'create-outline', color: 'mutedText', label: 'Draft' },
  in_progress: { icon: 'timer-outline', color: 'link', label: 'In progress' },
  queued: { icon: 'time-outline', color: 'warning', label: 'Queued' },
  syncing: { icon: 'cloud-upload-outline', color: 'link', label: 'Uploading…' },
  synced: { icon: 'checkmark-circle', color: 'success', label: 'Synced' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'Upload failed' },
};

const EXTERNAL_STATUS_LABELS = {
  pending: { icon: 'time-outline', color: 'link', label: 'Sending to your linked account…' },
  sent: { icon: 'checkmark-done', color: 'success', label: 'Sent to your linked account' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'Not sent to your linked account' },
};

const FAILURE_REASONS = {
  network: "The server couldn't be reached.",
  timeout: 'The server took too long to answer.',
  server: 'The server had a problem.',
  rejected: "The server didn't accept it. If this continues, export it and contact your project coordinator.",
  session: 'Your session had expired.',
  storage: 'This phone is short of storage space.',
  corrupt: "Part of it can't be read from this phone.",
  unexpected: 'Something went wrong.',
};

const EXTERNAL_FAILURE_REASONS = {
  refused: 'The checklist service refused it.',
  unavailable: "The checklist service couldn't be reached.",
  'relink-required': 'Link your account again in Settings, then retry.',
};

function formatUploadDetail(
  { status, failureCount, nextAttemptAt, lastError },
  { isOnline, isSessionExpired },
) {
  if (status === 'draft') return 'Not submitted yet.';
  if (status === 'failed') return `${FAILURE_REASONS[lastError]} The checklist is kept on this phone.`;
  if (status !== 'queued') return null;
  if (isSessionExpired) return 'Will upload when you sign in again.';
  if (!isOnline) return "Will upload when you're back online.";
  if (failureCount === 0) return 'About to upload.';
  const attempt = `attempt ${failureCount + 1} of ${MAX_FAILURE_COUNT}`;
  return `${FAILURE_REASONS[lastError]} Next try at ${format(nextAttemptAt, 'HH:mm:ss')} (${attempt}).`;
}

function StatusRow({ status, detail, action }) {
  return (
    <Row wrap>
      <Stack gap="none" style={styles.status}>
        <StatusLabel {...status} />
        {detail && <Caption>{detail}</Caption>}
      </Stack>
      {action && <Button {...action} />}
    </Row>
  );
}

/** The upload status and the external status of a checklist, each with its own retry. */
export function ChecklistStatus({ survey }) {
  const { surveys } = useStores();
  const isOnline = useStoreState('network', (state) => state.isOnline);
  const isSessionExpired = useStoreState('account', selectIsSessionExpired);
  const { id, status, externalStatus } = survey;
  const canTryNow = status === 'queued' && survey.failureCount > 0 && isOnline && !isSessionExpired;
  const hasExternalFailure = externalStatus === 'failed';
  const confirmAction = useConfirmation();
  const sendReadableStops = async () =>
    (await confirmAction(UNREADABLE_STOPS_QUESTION)) &&
    surveys.retryUpload(id, { omitUnreadableStops: true });
  return (
    <>
      <StatusRow
        status={STATUS_LABELS[status]}
        detail={formatUploadDetail(survey, { isOnline, isSessionExpired })}
        action={
          (status === 'failed' || canTryNow) && {
            label: canTryNow ? 'Try now' : 'Retry',
            onPress: () => surveys.retryUpload(id),
          }
        }
      />
      {status === 'failed' && survey.lastError === 'corrupt' && (
        <Button variant="danger" label="Send what can be read" onPress={sendReadableStops} />
      )}
      {externalStatus !== 'off' && (
        <StatusRow
          status={EXTERNAL_STATUS_LABELS[externalStatus]}
          detail={
            hasExternalFailure &&
            `${EXTERNAL_FAILURE_REASONS[survey.externalErrorCode]} ${survey.externalErrorDetail ?? ''}`
          }
          action={
            hasExternalFailure && { label: 'Retry sending', onPress: () => surveys.retryExternalSync(id) }
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, flexShrink: 1, flexBasis: 180 } });
