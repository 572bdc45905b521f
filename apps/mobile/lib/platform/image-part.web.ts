import type { FilePart } from '@fundbook/api-client';

export const imagePartOf = async (uri: string): Promise<FilePart> => (await fetch(uri)).blob();
