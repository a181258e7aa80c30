export * from './AvailabilityPill';
export * from './Crest';
export * from './IncidentIcon';
export * from './MatchList';
export * from './permissions';
export * from './PlayerLabel';
export * from './status';
