rules_version = '2';

// Everything not matched here is denied. The limits mirror the zod schemas in domain/src.
service cloud.firestore {
  match /databases/{database}/documents {

    // Identity

    function getMember() {
      return get(/databases/$(database)/documents/members/$(request.auth.uid)).data;
    }

    // A custom token can be exchanged for an hour and each exchange renews auth_time, so codeVerifiedAt takes precedence.
    function getSignInTimeMs() {
      return request.auth.token.get('codeVerifiedAt', request.auth.token.auth_time) * 1000;
    }

    // Account deletion sets sessionsValidFrom, which invalidates every token issued before it.
    function isMember() {
      return request.auth != null
        && getMember().authSubject == request.auth.uid
        && getSignInTimeMs() >= getMember().get('sessionsValidFrom', timestamp.value(0)).toMillis();
    }

    function isOwner(memberId) {
      return request.auth != null && memberId == request.auth.uid && isMember();
    }

    function isAdmin() {
      return isMember() && 'admin' in getMember().roles;
    }

    function canEditClub(clubId) {
      return isMember()
        && ('admin' in getMember().roles || ('editor' in getMember().roles && clubId in getMember().editorClubIds));
    }

    // Field validation

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.trim().size() >= minLength && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])')
        && int(value[8:10]) <= getDayCount(int(value[0:4]), int(value[5:7]));
    }

    function getDayCount(year, month) {
      let isLeapYear = year % 4 == 0 && (year % 100 != 0 || year % 400 == 0);
      return [31, isLeapYear ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
    }

    function hasPosition(data) {
      return data.lat is number && data.lat >= -90 && data.lat <= 90
        && data.lon is number && data.lon >= -180 && data.lon <= 180;
    }

    // Phones sync past the highest updatedAt they hold, so a deletion is an update that sets deletedAt.
    function hasSyncedFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames)
        && data.keys().hasOnly(fieldNames.concat(['updatedAt', 'deletedAt']))
        && data.updatedAt == request.time
        && data.get('deletedAt', request.time) == request.time;
    }

    // Owned by a club

    match /sites/{siteId} {
      function isValidSite(site) {
        return hasExactFields(site, ['clubId', 'name', 'type', 'lat', 'lon', 'altitudeM', 'orientations', 'description',
            'restrictions', 'status', 'landingSiteIds', 'revision', 'updatedAt', 'updatedBy'])
          && isId(site.clubId)
          && isText(site.name, 3, 80)
          && site.type in ['takeoff', 'landing']
          && hasPosition(site)
          && site.altitudeM is int && site.altitudeM >= 190 && site.altitudeM <= 4800
          && site.orientations is list
          && site.orientations.hasOnly(['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'])
          && site.orientations.size() == site.orientations.toSet().size()
          && (site.type == 'landing' || site.orientations.size() > 0)
          && isText(site.description, 0, 2000)
          && isText(site.restrictions, 0, 2000)
          && site.status in ['open', 'restricted', 'closed', 'retired']
          && isValidLandingList(site.landingSiteIds, site.type)
          && site.revision is int
          && site.updatedAt == request.time
          && site.updatedBy == request.auth.uid;
      }

      // Rules have no loops: joining and splitting again proves that every element is an id string.
      function isValidLandingList(ids, siteType) {
        return ids is list && (ids.size() == 0 || (siteType == 'takeoff' && ids.size() <= 10
          && (ids.join(',') + ',').matches('([A-Za-z0-9][A-Za-z0-9_-]{0,63},)+') && ids.join(',').split(',') == ids));
      }

      function hasExistingClub(site) {
        return !('deletedAt' in get(/databases/$(database)/documents/clubs/$(site.clubId)).data);
      }

      allow read: if true;
      allow create: if isId(siteId)
        && canEditClub(request.resource.data.clubId)
        && isValidSite(request.resource.data)
        && hasExistingClub(request.resource.data)
        && request.resource.data.revision == 1;
      allow update: if canEditClub(resource.data.clubId)
        && isValidSite(request.resource.data)
        && request.resource.data.revision == resource.data.revision + 1
        && (resource.data.status != 'retired' || isAdmin())
        && (request.resource.data.clubId == resource.data.clubId
          || (isAdmin() && hasExistingClub(request.resource.data)));
    }

    match /notices/{noticeId} {
      function isValidNotice(notice) {
        return hasSyncedFields(notice, ['siteId', 'text', 'validFrom', 'validTo', 'createdBy'])
          && isId(notice.siteId)
          && isText(notice.text, 3, 1000)
          && isDate(notice.validFrom) && isDate(notice.validTo) && notice.validTo >= notice.validFrom;
      }

      function canEditSite(siteId) {
        return canEditClub(get(/databases/$(database)/documents/sites/$(siteId)).data.clubId);
      }

      allow read: if true;
      allow create: if isId(noticeId)
        && isValidNotice(request.resource.data)
        && canEditSite(request.resource.data.siteId)
        && request.resource.data.createdBy == request.auth.uid;
      allow update: if isValidNotice(request.resource.data)
        && canEditSite(resource.data.siteId)
        && request.resource.data.siteId == resource.data.siteId
        && request.resource.data.createdBy == resource.data.createdBy;
    }

    // Owned by the association

    match /clubs/{clubId} {
      function isValidClub(club) {
        return hasSyncedFields(club, ['name', 'region', 'contactNote', 'websiteUrl'])
          // Only the deleteClub callable deletes, because rules cannot check that a club has no sites.
          && !('deletedAt' in club)
          && isText(club.name, 3, 80)
          && isText(club.region, 0, 80)
          && isText(club.contactNote, 0, 1000)
          && (club.websiteUrl == null || (isText(club.websiteUrl, 0, 200) && club.websiteUrl.matches('https://\\S+')));
      }

      allow read: if true;
      allow create, update: if isAdmin() && isId(clubId) && isValidClub(request.resource.data);
    }

    match /stationPairs/{pairId} {
      function isValidStationPair(pair) {
        return hasSyncedFields(pair, ['northStationId', 'southStationId', 'label', 'thresholdsHpa', 'pairType', 'sortIndex'])
          && isId(pair.northStationId) && isId(pair.southStationId) && pair.northStationId != pair.southStationId
          && isText(pair.label, 3, 80)
          && pair.thresholdsHpa is map && hasExactFields(pair.thresholdsHpa, ['possible', 'likely'])
          && pair.thresholdsHpa.possible is number && pair.thresholdsHpa.likely is number
          && pair.thresholdsHpa.possible > 0
          && pair.thresholdsHpa.likely > pair.thresholdsHpa.possible
          && pair.thresholdsHpa.likely <= 30
          && pair.pairType in ['foehn', 'bise']
          && pair.sortIndex is int && pair.sortIndex >= 0;
      }

      allow read: if true;
      allow create, update: if isAdmin() && isId(pairId) && isValidStationPair(request.resource.data);
    }

    match /emagramPoints/{pointId} {
      function isValidEmagramPoint(point) {
        return hasSyncedFields(point, ['name', 'lat', 'lon']) && isText(point.name, 2, 80) && hasPosition(point);
      }

      allow read: if true;
      allow create, update: if isAdmin() && isId(pointId) && isValidEmagramPoint(request.resource.data);
    }

    // Owned by a member. The id starts with the member id, so a replayed deletion is allowed without a document.

    match /favourites/{favouriteId} {
      function isValidFavourite(favourite) {
        return hasExactFields(favourite, ['memberId', 'kind', 'targetId', 'createdAt'])
          && favourite.kind in ['site', 'station']
          && isId(favourite.targetId)
          && favourite.createdAt is timestamp
          && favouriteId == [favourite.memberId, favourite.kind, favourite.targetId].join('_');
      }

      allow read: if isOwner(resource.data.memberId);
      allow create, update: if isOwner(request.resource.data.memberId) && isValidFavourite(request.resource.data);
      allow get, delete: if isOwner(favouriteId.split('_')[0]);
    }

    match /siteNotes/{noteId} {
      function isValidSiteNote(note) {
        return hasExactFields(note, ['memberId', 'siteId', 'text', 'updatedAt'])
          && isId(note.siteId)
          && isText(note.text, 1, 2000)
          && note.updatedAt is timestamp
          && noteId == [note.memberId, note.siteId].join('_');
      }

      allow read: if isOwner(resource.data.memberId);
      allow create, update: if isOwner(request.resource.data.memberId) && isValidSiteNote(request.resource.data);
      allow get, delete: if isOwner(noteId.split('_')[0]);
    }

    match /feedback/{feedbackId} {
      function isValidFeedback(feedback) {
        return hasExactFields(feedback, ['memberId', 'category', 'text', 'appVersion', 'diagnostics', 'createdAt',
            'status', 'submissionId'])
          && isId(feedback.submissionId)
          && (feedback.memberId == null || isOwner(feedback.memberId))
          && feedback.category in ['bug', 'idea', 'data']
          && isText(feedback.text, 10, 2000)
          && isText(feedback.appVersion, 1, 40)
          && (feedback.diagnostics == null || isText(feedback.diagnostics, 1, 1000))
          && feedback.createdAt == request.time
          && feedback.status == 'new';
      }

      allow read: if isAdmin() || isOwner(resource.data.memberId);
      allow create: if isId(feedbackId) && isValidFeedback(request.resource.data);
      allow delete: if (resource == null && isMember()) || isOwner(resource.data.memberId);
    }

    // Written only by the server

    match /members/{memberId} {
      allow get: if isOwner(memberId);
    }

    match /licences/{licenceId} {
      allow read: if isOwner(resource.data.memberId);
    }

    match /stations/{stationId} {
      allow read: if true;
    }
  }
}
