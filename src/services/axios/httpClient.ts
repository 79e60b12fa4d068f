import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { DeviceServices } from '../device/DeviceServices';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(
  { apiUrl, tokenStorage }: DeviceServices,
  onUnauthorized: () => void,
): AxiosInstance {
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function getAuthorization(): Promise<string | undefined> {
    const token = await tokenStorage.readSecret();
    return token ? `Bearer ${token}` : undefined;
  }

  httpClient.interceptors.request.use(async config => {
    config.headers.Authorization ??= await getAuthorization();
    return config;
  });

  httpClient.interceptors.response.use(undefined, async (error: unknown) => {
    // A late 401 for the token of an earlier session must not end the current one.
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === (await getAuthorization())
    ) {
      onUnauthorized();
    }
    throw error;
  });

  return httpClient;
}
