import { createPhotoHooks } from '@floodlit/hooks/reads';
import { api } from './client';

export const { usePhoto } = createPhotoHooks(api);
