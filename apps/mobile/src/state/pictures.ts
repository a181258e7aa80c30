import { createPhotoHooks } from '@floodlit/hooks/reads';
import { isUploaded } from '@floodlit/league/api';
import { api } from './client';

export const { fetchPhoto, usePhoto } = createPhotoHooks(api);

export const absoluteUrl = (url: string) => (isUploaded(url) ? api.baseUrl + url : url);
