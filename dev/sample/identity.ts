export const SAMPLE_IDENTITY = {
  name: 'Eastwater Mixed Sevens',
  arenas: {
    A: { name: 'Arena A', address: 'Eastwater Sports Park, 14 Ropery Lane' },
    B: { name: 'Arena B', address: 'Eastwater College, Cooper Avenue gate' },
  },
};
