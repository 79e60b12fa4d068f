export interface FileServices {}
