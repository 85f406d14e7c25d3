import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card, CardHeader } from '../../components/Card.js';
import { Row } from '../../components/Stack.js';
import { formatSeason, joinLabels } from '../../models/labels.js';
import { getSurveyType } from '../../surveyTypes/registry.js';
import { DownloadButton, DownloadStatus, useDownloadState } from './DownloadStatus.js';

export function ProjectCard({ project }) {
  const navigation = useNavigation();
  const downloadState = useDownloadState(project.id);
  const isReady = downloadState === 'ready';
  const { label, icon } = getSurveyType(project);
  return (
    <Card testID={`project-${project.id}`} completed={isReady}>
      <CardHeader
        icon={icon}
        title={project.name}
        lines={[joinLabels(label, project.region), formatSeason(project)]}
        onPress={() => navigation.navigate('ProjectDetail', { project })}
      />
      <Row wrap>
        <DownloadStatus projectId={project.id} style={styles.status} />
        {!isReady && downloadState !== 'downloading' && <DownloadButton project={project} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, flexShrink: 1, flexBasis: 150 } });
