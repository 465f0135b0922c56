import axios from 'axios';
import { serverUrl } from './serverUrl';

/** A server that is slower than this counts as unreachable. */
const TIMEOUT_MS = 10_000;

export const api = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });
