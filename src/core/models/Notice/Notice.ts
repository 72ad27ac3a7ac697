export { createNoticeRepository } from './createNoticeRepository';
export { noticesQuery, useActiveNotices } from './noticeHooks';
