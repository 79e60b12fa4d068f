// The entry point of the thread that renders workbooks.
import { serveRenderRequests } from '../rendering/workerRenderer.js';
import { writeWorkbook } from './writeWorkbook.js';

serveRenderRequests(writeWorkbook);
