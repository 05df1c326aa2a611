const PRIVATE_URI = 'private:';

/** What messages call a private file, whose own name would mean nothing to the user. */
export const WORKING_COPY = 'the working copy';

export const childUri = (folderUri: string, name: string) => `${folderUri}/${encodeURIComponent(name)}`;

export const nameOf = (uri: string) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));

/** Holds no path, because iOS moves an app's storage at each update. */
export const privateUri = (name: string) => childUri(PRIVATE_URI, name);

export const isPrivate = (uri: string) => uri.startsWith(`${PRIVATE_URI}/`);
