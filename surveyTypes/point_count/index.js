export const pointCount = {
  id: 'point_count',
  label: 'Point count',
  icon: 'radio-outline',
  summary: 'Stand at each stop and record every bird that you see or hear until the time is up.',
};
