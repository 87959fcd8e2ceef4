export function AnnouncementList(): null {
  return null;
}
