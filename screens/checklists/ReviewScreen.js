import { useEffect, useMemo, useState } from 'react';
import { Caption } from '../../components/AppText.js';
import { ChipGroup } from '../../components/ChipGroup.js';
import { LoadingState } from '../../components/EmptyState.js';
import { PageList, Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { getOptions } from '../../models/labels.js';
import { getSpeciesTotals, isRecorded } from '../../models/surveyTotals.js';
import { useStores, useStoreState } from '../../stores/StoresContext.js';
import { useSurvey } from '../../stores/surveyHooks.js';
import { ReviewForm } from './ReviewForm.js';
import { ReviewMap } from './ReviewMap.js';
import { SpeciesTotalRow, StopHeader, StopSpeciesCard } from './reviewRows.js';
import { ReviewSummary } from './ReviewSummary.js';

const LIST_OPTIONS = getOptions({ stops: 'By stop', species: 'Species totals' });

/** Flattens the stops into rows of one virtualized list. */
const createStopRows = (stops) =>
  stops.filter(isRecorded).flatMap((stop, index) => [
    { id: stop.id, Component: StopHeader, stop, number: index + 1 },
    ...getSpeciesTotals([stop]).map((total) => ({
      id: `${stop.id}/${total.species.code}`,
      Component: StopSpeciesCard,
      stop,
      total,
    })),
  ]);

const createTotalRow = (total) => ({ id: total.species.code, Component: SpeciesTotalRow, total });

function Review({ survey, stops }) {
  const [listName, setListName] = useState('stops');
  const rows = useMemo(
    () => (listName === 'stops' ? createStopRows(stops) : getSpeciesTotals(stops).map(createTotalRow)),
    [listName, stops],
  );
  return (
    <PageList
      data={rows}
      renderItem={({ item: { Component, ...rowProps } }) => <Component survey={survey} {...rowProps} />}
      ListHeaderComponent={
        <Stack>
          <ReviewSummary survey={survey} stops={stops} />
          <ReviewForm survey={survey} hasStops={stops.some(isRecorded)} />
          <ReviewMap survey={survey} stops={stops} />
          <ChipGroup
            itemRole="tab"
            label="Entries"
            options={LIST_OPTIONS}
            value={listName}
            onChange={setListName}
          />
        </Stack>
      }
      ListEmptyComponent={<Caption centered>Nothing recorded.</Caption>}
    />
  );
}

export function ReviewScreen({ route }) {
  const { surveyId } = route.params;
  const { surveys } = useStores();
  const survey = useSurvey(surveyId);
  const stops = useStoreState('surveys', (state) => state.stopsBySurveyId[surveyId]);

  useEffect(() => {
    surveys.loadStops(surveyId);
    // Picks up a correction from the portal. Without a connection the stored copy is shown.
    if (surveys.getSurvey(surveyId).status === 'synced') surveys.refreshSurvey(surveyId).catch(() => {});
  }, [surveys, surveyId]);

  return <Screen>{survey && stops ? <Review survey={survey} stops={stops} /> : <LoadingState />}</Screen>;
}
