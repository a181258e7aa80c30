import { useState } from 'react';
import { v4 } from 'uuid';

/** A record's id, or a new one that lasts as long as its sheet, so that saving twice adds one record. */
export const useRecordId = (record?: { id: string }) => useState(() => record?.id ?? v4())[0];
