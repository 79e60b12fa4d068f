import axios, {
  AxiosError,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
} from 'axios';
import type { DeviceServices } from '../device/DeviceServices';

const REQUEST_TIMEOUT_MS = 15_000;

const sendWithDefaultAdapter = axios.getAdapter(axios.defaults.adapter);

/**
 * Reports a network error at or after `config.timeout` as a timeout. React Native on Android
 * recognises only SocketTimeoutException, which OkHttp's call timeout does not throw.
 */
const sendWithTimeoutDetection: AxiosAdapter = async config => {
  const deadline = Date.now() + (config.timeout || Infinity);
  try {
    return await sendWithDefaultAdapter(config);
  } catch (error) {
    if (
      isAxiosError(error) &&
      error.code === AxiosError.ERR_NETWORK &&
      Date.now() >= deadline
    ) {
      error.code = AxiosError.ETIMEDOUT;
    }
    throw error;
  }
};

export function createHttpClient(
  { apiUrl, tokenStorage }: DeviceServices,
  onUnauthorized: () => void,
): AxiosInstance {
  const httpClient = axios.create({
    adapter: sendWithTimeoutDetection,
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
