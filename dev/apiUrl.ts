// End-to-end tests store the address of their own server under this key.
export const apiUrl = localStorage.getItem('preview:apiUrl') ?? `http://${location.hostname}:8000`;
