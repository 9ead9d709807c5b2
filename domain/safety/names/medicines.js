export const MEDICINE_NAMES = {
  vitaminKAntagonist: 'warfarin, coumadin',
  maoInhibitor: 'phenelzin',
  raisedByGrapefruit: 'simvastatin, atorvastatin',
};
export const MEDICINE_LOOKALIKES = {};
