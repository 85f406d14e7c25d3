import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ChipGroup } from '../../components/ChipGroup.js';
import { EmptyState, LoadingState } from '../../components/EmptyState.js';
import { SearchInput } from '../../components/forms/TextField.js';
import { PageList, Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { useRequest } from '../../components/useRequest.js';
import { getOptions } from '../../models/labels.js';
import { normalizeText, tokenizeText } from '../../models/species/searchText.js';
import { getErrorMessage, getFailureReason } from '../../services/errorMessages.js';
import { selectIsSessionExpired } from '../../stores/createAccountStore.js';
import { useJoinedProjects } from '../../stores/projectHooks.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { getSurveyType } from '../../surveyTypes/registry.js';
import { SessionExpiredBanner } from '../account/SessionExpiredBanner.js';
import { ProjectCard } from './ProjectCard.js';
import { ResumeBanners } from './ResumeBanners.js';

const TABS = getOptions({ joined: 'My projects', browse: 'Browse' });

function filterProjects(projects, query) {
  const words = tokenizeText(query);
  const getText = (project) =>
    normalizeText(`${project.name} ${project.region} ${getSurveyType(project).label}`);
  return projects
    .map((project) => ({ project, text: getText(project) }))
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .sort((left, right) => (left.text < right.text ? -1 : 1))
    .map(({ project }) => project);
}

function ProjectList({ header, projects, emptyState }) {
  const [query, setQuery] = useState('');
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title="No matching projects"
      message="Try a name, a region or a survey type."
    />
  );
  return (
    <PageList
      data={filterProjects(projects, query)}
      renderItem={({ item }) => <ProjectCard project={item} />}
      ListHeaderComponent={
        <Stack gap="sm">
          {header}
          {projects.length > 0 && (
            <SearchInput label="Search projects" value={query} onChangeText={setQuery} />
          )}
        </Stack>
      }
      ListEmptyComponent={projects.length > 0 ? noMatch : emptyState}
    />
  );
}

function JoinedProjects({ header, onBrowse }) {
  const projects = useJoinedProjects();
  const isRestoring = useStoreState('sync', (state) => state.isRestoring);
  const prompt = (
    <EmptyState
      icon="albums-outline"
      title="No projects yet"
      message="Join a project to download its species list and stations for use offline."
      action={{ label: 'Browse projects', onPress: onBrowse }}
    />
  );
  return (
    <ProjectList header={header} projects={projects} emptyState={isRestoring ? <LoadingState /> : prompt} />
  );
}

function AvailableProjects({ header }) {
  const isSessionExpired = useStoreState('account', selectIsSessionExpired);
  const { data, error, isOnline, retryRequest } = useRequest('projects', useStores().projects.listProjects);

  function renderEmptyState() {
    const action = isOnline && { label: 'Try again', onPress: retryRequest };
    if (!isOnline || (error && getFailureReason(error) === 'network')) {
      const message = "Projects that you've downloaded work without a connection.";
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title="Connect to browse projects."
          message={message}
          action={action}
        />
      );
    }
    if (error) {
      const message = isSessionExpired ? 'Sign in again to browse.' : getErrorMessage(error);
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Couldn't load projects"
          message={message}
          action={action}
        />
      );
    }
    return data ? (
      <EmptyState
        icon="albums-outline"
        title="No projects are open"
        message="Check again before the next field season."
      />
    ) : (
      <LoadingState />
    );
  }

  return <ProjectList header={header} projects={(isOnline && data) || []} emptyState={renderEmptyState()} />;
}

export function ProjectsScreen() {
  const { sync } = useStores();
  const [tab, setTab] = useState('joined');
  useFocusEffect(
    useCallback(() => {
      sync.checkForUpdates();
    }, [sync]),
  );
  const header = (
    <>
      <SessionExpiredBanner />
      <ResumeBanners />
      <ChipGroup itemRole="tab" label="Project lists" options={TABS} value={tab} onChange={setTab} />
    </>
  );
  return (
    <Screen>
      {tab === 'joined' ? (
        <JoinedProjects header={header} onBrowse={() => setTab('browse')} />
      ) : (
        <AvailableProjects header={header} />
      )}
    </Screen>
  );
}
