export const getCompletenessQuestion = (protocol) =>
  `Are you reporting all the ${protocol.targetSpeciesOnly ? 'listed ' : ''}species you detected?`;

export const UNREADABLE_STOPS_QUESTION = {
  title: "Part of this checklist can't be read",
  message:
    "Restarting the phone may bring it back. If you send the rest now, the missing stops can't be added later.",
  confirmLabel: 'Send the rest',
  destructive: true,
};
