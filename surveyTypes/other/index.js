export const other = {
  id: 'other',
  label: 'Wildlife count',
  icon: 'paw-outline',
  summary: 'Record every individual of the listed species that you see or hear.',
  individualNoun: 'individual',
};
