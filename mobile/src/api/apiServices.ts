export type ApiServices = { apiUrl: string };

export function createHttpApiServices(apiUrl: string): ApiServices {
  return { apiUrl };
}
