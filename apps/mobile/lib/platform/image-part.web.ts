import type { ImagePart } from '@fundbook/api-client';

export const imagePartOf = async (uri: string): Promise<ImagePart> => (await fetch(uri)).blob();
