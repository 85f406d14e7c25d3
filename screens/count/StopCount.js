import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useRoutes } from '../../stores/hooks.js';
import { getSurveyType } from '../../surveyTypes/registry.js';
import { useTheme } from '../../theme/ThemeContext.js';
import { CountContext, createViewStore } from './CountContext.js';
import { CONTROLS_HEIGHT, CountControls } from './CountControls.js';
import { CountHeader } from './CountHeader.js';
import { getCountLayout } from './countLayout.js';
import { CountMap } from './CountMap.js';
import { CountSignals } from './CountSignals.js';
import { LastEntryBar } from './LastEntryBar.js';
import { PositionNotice } from './PositionNotice.js';
import { SpeciesPanel } from './SpeciesPanel.js';
import { StopFieldsStrip } from './StopFieldsStrip.js';

/** Lays out one stop. The grid is sized once, so that no notice or keyboard moves a species button. */
export function StopCount({ survey, stopId, download }) {
  const { protocol } = survey;
  const { CountInstruction, CountToolbar } = getSurveyType(protocol);
  const routes = useRoutes(download);
  const mapRef = useRef(null);
  const [view] = useState(createViewStore);
  const isSearching = useStore(view, (state) => state.isSearching);
  const [size, setSize] = useState(null);
  const { textScale } = useTheme();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const stopRef = useMemo(() => ({ surveyId: survey.id, id: stopId }), [survey.id, stopId]);
  const count = useMemo(() => {
    const route = routes.find(({ id }) => id === survey.routeId);
    return { survey, protocol: survey.protocol, stopRef, route, routes, speciesList: download.species, view };
  }, [survey, stopRef, routes, download, view]);

  function handleLayout({
    nativeEvent: {
      layout: { y, width, height },
    },
  }) {
    const windowHeight = y + height + CONTROLS_HEIGHT + insets.bottom;
    if (height > 0)
      setSize((current) => (current?.width === width ? current : { width, height, windowHeight }));
  }

  const stripCount = 2 + [CountToolbar, protocol.stopFields.length].filter(Boolean).length;
  const layout = size && getCountLayout({ ...size, stripCount, textScale, fontScale });
  const hiddenWhileSearching = isSearching && styles.hidden;
  return (
    <CountContext value={count}>
      <CountSignals />
      <CountHeader />
      <View style={hiddenWhileSearching}>
        {CountInstruction && <CountInstruction stopRef={stopRef} protocol={protocol} />}
      </View>
      <View testID="count-body" style={styles.body} onLayout={handleLayout}>
        {layout && (
          <SpeciesPanel {...layout} mapRef={mapRef} footer={layout.overflows && <StopFieldsStrip />}>
            <View style={[styles.mapArea, hiddenWhileSearching]}>
              {!layout.overflows && <StopFieldsStrip />}
              <PositionNotice />
              <CountMap mapRef={mapRef} />
              {CountToolbar && <CountToolbar stopRef={stopRef} protocol={protocol} />}
              <LastEntryBar isNarrow={layout.columnCount < 4} />
            </View>
          </SpeciesPanel>
        )}
      </View>
      {!isSearching && <CountControls />}
    </CountContext>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  mapArea: { flexGrow: 1 },
  hidden: { display: 'none' },
});
