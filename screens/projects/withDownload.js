import { EmptyState, LoadingState } from '../../components/EmptyState.js';
import { ScrollScreen } from '../../components/Screen.js';
import { useDownload, useRoutes } from '../../stores/projectHooks.js';

/** Wraps a screen whose route has a `projectId`, and passes it the downloaded `project`, `routes` and `speciesList`. */
export function withDownload(Content) {
  return function DownloadedProjectScreen(screenProps) {
    const download = useDownload(screenProps.route.params.projectId);
    const routes = useRoutes(download);
    if (download) {
      return (
        <Content project={download.project} routes={routes} speciesList={download.species} {...screenProps} />
      );
    }
    return (
      <ScrollScreen>
        {download === null ? (
          <EmptyState
            icon="cloud-download-outline"
            title="This project can't be opened"
            message="Go back and download it again."
          />
        ) : (
          <LoadingState />
        )}
      </ScrollScreen>
    );
  };
}
