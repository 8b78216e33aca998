const FILE_SCHEME = 'file://';

export function toFileUrl(path) {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(fileUrl) {
  return decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));
}
