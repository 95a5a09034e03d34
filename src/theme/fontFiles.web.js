export const REGULAR_FILE = require('pretendard/dist/web/static/woff2-subset/Pretendard-Regular.subset.woff2');
export const BOLD_FILE = require('pretendard/dist/web/static/woff2-subset/Pretendard-Bold.subset.woff2');
