// The entry point of the thread that renders report workbooks.
import { serveRenderRequests } from '../rendering/workerRenderer.js';
import { writeReportWorkbook } from '../../reporting/reports/reportWorkbook.js';

serveRenderRequests(writeReportWorkbook);
