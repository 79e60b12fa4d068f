// The entry point of the thread that renders report workbooks.
import { serveRenderRequests } from '../../shared/workerRenderer.js';
import { writeReportWorkbook } from './reportWorkbook.js';

serveRenderRequests(writeReportWorkbook);
