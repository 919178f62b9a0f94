import axios, { type AxiosInstance } from 'axios';

export function createHttpClient(apiUrl: string): AxiosInstance {
  // React Native's XMLHttpRequest sends and stores cookies unless withCredentials is false.
  return axios.create({ baseURL: apiUrl, withCredentials: false, allowAbsoluteUrls: false });
}
