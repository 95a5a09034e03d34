export const REGULAR_FILE = require('pretendard/dist/public/static/Pretendard-Regular.otf');
export const BOLD_FILE = require('pretendard/dist/public/static/Pretendard-Bold.otf');
