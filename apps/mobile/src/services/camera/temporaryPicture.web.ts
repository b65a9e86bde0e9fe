export const releaseTemporaryPicture = (uri: string): void => URL.revokeObjectURL(uri);
