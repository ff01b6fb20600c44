import axios from "axios";

/** The `/dev` routes. They bypass the simulated airplane mode and the API's faults. */
export const devApi = axios.create({ baseURL: `${process.env.EXPO_PUBLIC_API_URL}/dev` });
