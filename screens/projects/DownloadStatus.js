import { Caption } from '../../components/AppText.js';
import { StatusLabel } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { Stack } from '../../components/Stack.js';
import { selectDownloadState } from '../../stores/createProjectsStore.js';
import { useMembership } from '../../stores/projectHooks.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';

const STATUS_LABELS = {
  none: { icon: 'cloud-outline', color: 'mutedText', label: 'Not downloaded' },
  downloading: { icon: 'cloud-download-outline', color: 'link', label: 'Downloading…' },
  ready: { icon: 'checkmark-circle', color: 'success', label: 'Ready offline' },
  outdated: { icon: 'arrow-down-circle', color: 'warning', label: 'Update available' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'Download failed' },
};

export const useDownloadState = (projectId) =>
  useStoreState('projects', (state) => selectDownloadState(state, projectId));

export function DownloadStatus({ projectId, style }) {
  const downloadState = useDownloadState(projectId);
  const hasDownload = Boolean(useMembership(projectId)?.downloadedVersion);
  const progress = useStoreState('projects', (state) => state.progressByProjectId[projectId]);
  const errorMessage = useStoreState('projects', (state) => state.errorByProjectId[projectId]);
  return (
    <Stack gap="xs" style={style}>
      <StatusLabel {...STATUS_LABELS[downloadState]} />
      {downloadState === 'downloading' && <ProgressBar label="Download progress" progress={progress} />}
      {downloadState === 'failed' && errorMessage && <Caption>{errorMessage}</Caption>}
      {downloadState === 'failed' && hasDownload && <Caption>The version on this phone still works.</Caption>}
    </Stack>
  );
}

/** Join, Download or Update: whichever brings the latest version of `project` onto the phone. */
export function DownloadButton({ project, ...buttonProps }) {
  const { projects } = useStores();
  const membership = useMembership(project.id);
  const downloadState = useDownloadState(project.id);
  const updateLabel = downloadState === 'ready' ? 'Check for updates' : 'Update';
  const action = membership
    ? {
        label: membership.downloadedVersion ? updateLabel : 'Download',
        onPress: () => projects.downloadProject(project.id),
      }
    : { label: 'Join', onPress: () => projects.joinProject(project) };
  return <Button busy={downloadState === 'downloading'} {...action} {...buttonProps} />;
}
