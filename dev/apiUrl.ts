// End-to-end tests store the URL of their own server under this key.
export const apiUrl = localStorage.getItem('preview:apiUrl') ?? `http://${location.hostname}:8000`;
