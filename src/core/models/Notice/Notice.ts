export { createNoticeRepository } from './createNoticeRepository';
export { noticesQuery, useActiveNotices, useSiteNotices } from './noticeHooks';
export { deleteNotice, saveNotice } from './noticeWrites';
