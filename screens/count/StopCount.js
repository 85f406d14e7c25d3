import { memo, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Collapsible } from '../../components/Collapsible.js';
import { useRoutes } from '../../stores/projectHooks.js';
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
export const StopCount = memo(function StopCount({ survey, stopId, download }) {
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
  const countContext = useMemo(() => {
    const route = routes.find(({ id }) => id === survey.routeId);
    return { survey, protocol: survey.protocol, stopRef, route, routes, speciesList: download.species, view };
  }, [survey, stopRef, routes, download, view]);

  function handleLayout({
    nativeEvent: {
      layout: { y, width, height },
    },
  }) {
    const windowHeight = y + height + CONTROLS_HEIGHT + insets.bottom;
    if (height > 0) {
      setSize((current) => (current?.width === width ? current : { width, height, windowHeight }));
    }
  }

  const stripCount = 2 + [CountToolbar, protocol.stopFields.length].filter(Boolean).length;
  const layout = size && getCountLayout({ ...size, stripCount, textScale, fontScale });
  return (
    <CountContext value={countContext}>
      <CountSignals />
      <CountHeader />
      {CountInstruction && !isSearching && <CountInstruction stopRef={stopRef} protocol={protocol} />}
      <View testID="count-body" style={styles.body} onLayout={handleLayout}>
        {layout && (
          <SpeciesPanel {...layout} mapRef={mapRef} footer={layout.overflows && <StopFieldsStrip />}>
            <Collapsible collapsed={isSearching} style={styles.mapArea}>
              {!layout.overflows && <StopFieldsStrip />}
              <PositionNotice />
              <CountMap mapRef={mapRef} />
              {CountToolbar && <CountToolbar stopRef={stopRef} protocol={protocol} />}
              <LastEntryBar isNarrow={layout.columnCount < 4} />
            </Collapsible>
          </SpeciesPanel>
        )}
      </View>
      {!isSearching && <CountControls />}
    </CountContext>
  );
});

const styles = StyleSheet.create({
  body: { flex: 1 },
  mapArea: { flexGrow: 1 },
});
