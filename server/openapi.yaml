openapi: 3.0.3
info:
  title: Pitchlight API
  version: 1.0.0
  description: |
    A resource is returned bare. A list is `{ items, nextCursor }` with keyset pagination.
    An error is RFC 9457 problem details with a stable `code`.
    Calendar dates are in Asia/Seoul. `maxLength` counts Unicode code points.
servers:
  - url: /

paths:
  /health:
    get:
      operationId: getHealth
      tags: [System]
      summary: Report whether the database responds
      security: []
      responses:
        '200':
          description: The database responds.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }

  /support-contact:
    get:
      operationId: getSupportContact
      tags: [System]
      summary: Get the operator's support contact
      security: []
      responses:
        '200':
          description: The contact. `email` is null when the operator has set none.
          content:
            application/json:
              schema:
                type: object
                required: [email]
                properties:
                  email: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }

  /auth/settings:
    get:
      operationId: getAuthorizationSettings
      tags: [Account]
      summary: Get what the app needs to start the OpenID Connect code flow
      security: []
      responses:
        '200':
          description: The identity provider's settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthorizationSettings' }
        default: { $ref: '#/components/responses/Problem' }

  /auth/session:
    post:
      operationId: createSession
      tags: [Account]
      summary: Redeem an authorization code for a session token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AuthorizationResult' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteSession
      tags: [Account]
      summary: Revoke the session token, its push token and its sockets
      security: [{ member: [] }]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Problem' }

  /me:
    get:
      operationId: getCurrentUser
      tags: [Account]
      summary: Get the signed-in user
      security: [{ member: [] }]
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateCurrentUser
      tags: [Account]
      summary: Change the nickname or notification settings, or accept the community rules
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserChanges' }
      responses:
        '200':
          description: The updated user.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteCurrentUser
      tags: [Account]
      summary: Delete the account
      description: |
        Ends all sessions and sockets, cancels all alerts, and erases the nickname, the provider id
        and the push tokens at once. A daily job purges the remaining private data.
      security: [{ member: [] }]
      parameters:
        - name: deleteContent
          in: query
          description: Also delete the user's posts, comments and chat messages.
          schema: { type: boolean, default: false }
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /photos:
    post:
      operationId: uploadPhoto
      tags: [Photos]
      summary: Upload one photo, to be attached by its id
      description: |
        The body is the file itself: JPEG or PNG by content, at most 10 MiB and 60 million pixels.
        An upload that is not attached within 7 days is deleted.
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: { type: string, format: binary, maxLength: 10485760 }
          image/png:
            schema: { type: string, format: binary, maxLength: 10485760 }
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{id}:
    get:
      operationId: getPhotoImage
      tags: [Photos]
      summary: Download a photo, at most 1,600 px wide
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The image, which never changes.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /photos/{id}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      tags: [Photos]
      summary: Download a photo's thumbnail, at most 640 px wide
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The thumbnail, which never changes.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /campsites:
    get:
      operationId: searchCampsites
      tags: [Campsites]
      summary: Search campsites
      security: []
      parameters:
        - name: query
          in: query
          allowReserved: true
          description: |
            Each word must occur in the name, address or region, in Korean or romanized, or in the
            name's initial consonants. Case, spaces and Unicode form are ignored.
          schema: { type: string, maxLength: 100 }
          allowEmptyValue: true
        - name: region
          in: query
          schema: { $ref: '#/components/schemas/Region' }
        - name: locationTypes
          in: query
          description: A campsite must have at least one of them.
          schema: { type: array, maxItems: 8, items: { $ref: '#/components/schemas/LocationType' } }
        - name: floorTypes
          in: query
          description: A campsite must have at least one of them.
          schema: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/FloorType' } }
        - name: amenities
          in: query
          description: A campsite must have all of them.
          schema: { type: array, maxItems: 7, items: { $ref: '#/components/schemas/Amenity' } }
        - name: isOutdoor
          in: query
          schema: { type: boolean }
        - name: lat
          in: query
          description: With `lng`, the position that `distanceKm` is measured from.
          schema: { type: number, minimum: -90, maximum: 90 }
        - name: lng
          in: query
          schema: { type: number, minimum: -180, maximum: 180 }
        - name: sort
          in: query
          description: The default is `nearest` with a position, else `name`.
          schema: { type: string, enum: [nearest, name] }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of matching campsites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CampsitePage' }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}:
    get:
      operationId: getCampsite
      tags: [Campsites]
      summary: Get a campsite
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The campsite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campsite' }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/weather:
    get:
      operationId: getForecast
      tags: [Weather]
      summary: Get a campsite's 72-hour forecast and 7-day outlook
      description: |
        A forecast is cached for 1 hour. When it cannot be refreshed, the last one is returned with
        `isStale`. Without one, the error is `weather_unavailable`.
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The forecast.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Forecast' }
        default: { $ref: '#/components/responses/Problem' }

  /map/markers:
    get:
      operationId: listMapMarkers
      tags: [Map]
      summary: List the position and the filterable attributes of every campsite
      security: []
      responses:
        '200':
          description: The whole catalogue, with an `ETag`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MapMarkerList' }
        '304': { description: '`If-None-Match` is the current `ETag`.' }
        default: { $ref: '#/components/responses/Problem' }

  /map/forecast:
    get:
      operationId: getMapForecast
      tags: [Map]
      summary: Get the version and the hours of the weather grid
      security: []
      responses:
        '200':
          description: The grid covers the current hour.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MapForecast' }
        default: { $ref: '#/components/responses/Problem' }

  /map/marker-values:
    get:
      operationId: getMarkerValues
      tags: [Map]
      summary: Sample one layer of the weather grid at every campsite
      security: []
      parameters:
        - name: layer
          in: query
          required: true
          schema: { $ref: '#/components/schemas/MapLayer' }
        - name: epochHour
          in: query
          required: true
          schema: { $ref: '#/components/schemas/EpochHour' }
      responses:
        '200':
          description: The values.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MarkerValues' }
        default: { $ref: '#/components/responses/Problem' }

  /map/marker-matches:
    get:
      operationId: getMarkerMatches
      tags: [Map]
      summary: Find the campsites whose weather stays within limits for a day
      description: Today counts from the current hour. A campsite with a missing value never matches.
      security: []
      parameters:
        - name: date
          in: query
          required: true
          schema: { type: string, format: date, maxLength: 10 }
        - name: maxWindGust
          in: query
          required: true
          description: The limit for the day's strongest gust, in m/s.
          schema: { type: number, minimum: 0, maximum: 100 }
        - name: maxPrecipMm
          in: query
          required: true
          description: The limit for the day's total precipitation.
          schema: { type: number, minimum: 0, maximum: 1000 }
      responses:
        '200':
          description: The matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MarkerMatches' }
        default: { $ref: '#/components/responses/Problem' }

  /map/tiles/{version}/{layer}/{epochHour}/{z}/{x}/{y}.png:
    get:
      operationId: getWeatherTile
      tags: [Map]
      summary: Get an XYZ tile of the weather overlay
      description: |
        `x` and `y` must be below 2 to the power of `z`. A tile of the current `version` is
        immutable. Any other `version` can be answered with the current tile, which is not cacheable.
      security: []
      parameters:
        - name: version
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 9007199254740991 }
        - name: layer
          in: path
          required: true
          schema: { $ref: '#/components/schemas/MapLayer' }
        - name: epochHour
          in: path
          required: true
          schema: { $ref: '#/components/schemas/EpochHour' }
        - name: z
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 20 }
        - name: x
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 1048575 }
        - name: 'y'
          in: path
          required: true
          schema: { type: integer, minimum: 0, maximum: 1048575 }
      responses:
        '200':
          description: 512 × 512 pixels, transparent outside the grid.
          content:
            image/png:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/messages:
    get:
      operationId: listMessages
      tags: [Chat]
      summary: Page through a campsite's chat messages
      description: |
        `backward` lists the messages whose `sequence` is below `cursor`, newest first, without
        the deleted ones. `forward` lists those whose `revision` is above `cursor`, in revision
        order: everything that was sent, hidden, restored or deleted since then.
        Messages of users whom the caller has blocked are omitted.
        Live events arrive on the WebSocket `/ws/chat?campsiteId=`; see `ChatClientFrame` and
        `ChatServerFrame`.
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: direction
          in: query
          schema: { type: string, enum: [backward, forward], default: backward }
        - name: cursor
          in: query
          description: The previous page's `nextCursor`, or any `sequence` (backward) or `revision` (forward).
          schema: { type: string, pattern: '^[0-9]+$', maxLength: 9 }
        - name: limit
          in: query
          schema: { type: integer, minimum: 1, maximum: 100, default: 50 }
      responses:
        '200':
          description: A page of messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ChatMessagePage' }
        default: { $ref: '#/components/responses/Problem' }

  /messages/{id}:
    delete:
      operationId: deleteMessage
      tags: [Chat]
      summary: Delete one's own chat message
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The text is erased and the room receives `message.deleted`. }
        default: { $ref: '#/components/responses/Problem' }

  /posts:
    get:
      operationId: listPosts
      tags: [Community]
      summary: List or search posts, without hidden posts and those of blocked users
      security: [{}, { member: [] }]
      parameters:
        - name: kind
          in: query
          schema: { type: string, enum: [board, recipe], default: board }
        - name: sort
          in: query
          description: '`popular` ranks the posts of the last 7 days by their likes.'
          schema: { type: string, enum: [latest, popular], default: latest }
        - name: topic
          in: query
          schema: { $ref: '#/components/schemas/PostTopic' }
        - name: maxCookMinutes
          in: query
          schema: { type: integer, minimum: 1, maximum: 1440 }
        - name: query
          in: query
          allowReserved: true
          description: Matches a board post's title and body, or a recipe's title and ingredients.
          schema: { type: string, maxLength: 100 }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/PostPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createPost
      tags: [Community]
      summary: Publish a post
      description: A request that repeats an `Idempotency-Key` updates the post that it created.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '201': { $ref: '#/components/responses/Post' }
        default: { $ref: '#/components/responses/Problem' }

  /me/posts:
    get:
      operationId: listOwnPosts
      tags: [Community]
      summary: List the member's posts, newest first, including hidden ones
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/PostPage' }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/posts:
    get:
      operationId: listCampsitePosts
      tags: [Community]
      summary: List the posts that tag a campsite, newest first
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/PostPage' }
        default: { $ref: '#/components/responses/Problem' }

  /posts/{id}:
    get:
      operationId: getPost
      tags: [Community]
      summary: Get a post
      description: Only its author can read a hidden post.
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Post' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updatePost
      tags: [Community]
      summary: Replace the content of the member's own post
      description: '`kind` cannot change, and a hidden post cannot be edited.'
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PostInput' }
      responses:
        '200': { $ref: '#/components/responses/Post' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePost
      tags: [Community]
      summary: Delete the member's own post with its comments and photos
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The post is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /posts/{id}/like:
    put:
      operationId: likePost
      tags: [Community]
      summary: Like a post
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/PostLike' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unlikePost
      tags: [Community]
      summary: Remove the member's like from a post
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/PostLike' }
        default: { $ref: '#/components/responses/Problem' }

  /posts/{id}/comments:
    get:
      operationId: listComments
      tags: [Community]
      summary: List a post's comments, oldest thread first, each followed by its replies
      security: [{}, { member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of comments.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Comment' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createComment
      tags: [Community]
      summary: Comment on a post or reply to a comment
      description: A request that repeats an `Idempotency-Key` returns the comment that it created.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CommentInput' }
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Comment' }
        default: { $ref: '#/components/responses/Problem' }

  /comments/{id}:
    delete:
      operationId: deleteComment
      tags: [Community]
      summary: Delete the member's own comment and keep its replies
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The comment is deleted. }
        default: { $ref: '#/components/responses/Problem' }

  /alerts:
    get:
      operationId: listAlerts
      tags: [Alerts]
      summary: List the member's alerts, newest first
      security: [{ member: [] }]
      parameters:
        - name: scope
          in: query
          description: '`current` is active and triggered; `past` is expired and cancelled.'
          schema: { type: string, enum: [current, past], default: current }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of alerts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertPage' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createAlert
      tags: [Alerts]
      summary: Create an alert, or return the identical one that exists
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAlert' }
      responses:
        '201':
          description: The alert.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Alert' }
        default: { $ref: '#/components/responses/Problem' }

  /alerts/{id}:
    delete:
      operationId: cancelAlert
      tags: [Alerts]
      summary: Cancel an alert and discard its unsent push
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The alert is cancelled or had already ended. }
        default: { $ref: '#/components/responses/Problem' }

  /alert-batches:
    post:
      operationId: createVacancyAlerts
      tags: [Alerts]
      summary: Create a vacancy alert for each check-in date, all or none
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewVacancyAlerts' }
      responses:
        '201':
          description: The alerts, in the order of `checkIns`.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/vacancy-support:
    get:
      operationId: getVacancySupport
      tags: [Alerts]
      summary: Report whether the booking source supports the campsite
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Whether a vacancy alert can be created.
          content:
            application/json:
              schema:
                type: object
                required: [isSupported]
                properties:
                  isSupported: { type: boolean }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/availability:
    get:
      operationId: getAvailabilityCalendar
      tags: [Alerts]
      summary: Get the known availability of every night that an alert can cover
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The calendar, cached for a minute.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AvailabilityCalendar' }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/booking-feeds:
    get:
      operationId: listBookingFeeds
      tags: [Alerts]
      summary: List a campsite's booking feeds
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The feeds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingFeedList' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: replaceBookingFeeds
      tags: [Alerts]
      summary: Replace a campsite's booking feeds
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingFeedList' }
      responses:
        '200':
          description: The stored feeds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingFeedList' }
        default: { $ref: '#/components/responses/Problem' }

  /me/push-token:
    put:
      operationId: registerPushToken
      tags: [Alerts]
      summary: Assign the device's push token to this session
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204': { description: The token is registered. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePushToken
      tags: [Alerts]
      summary: Remove this session's push token
      security: [{ member: [] }]
      responses:
        '204': { description: The session has no push token. }
        default: { $ref: '#/components/responses/Problem' }

  /inbox:
    get:
      operationId: listInboxItems
      tags: [Inbox]
      summary: List the member's inbox, newest first
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of items.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/InboxItem' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }

  /inbox/unread-count:
    get:
      operationId: getUnreadCount
      tags: [Inbox]
      summary: Count the unread inbox items
      security: [{ member: [] }]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required: [unreadCount]
                properties:
                  unreadCount: { type: integer }
        default: { $ref: '#/components/responses/Problem' }

  /inbox/read:
    put:
      operationId: markInboxRead
      tags: [Inbox]
      summary: Mark every inbox item as read
      security: [{ member: [] }]
      responses:
        '204': { description: No item is unread. }
        default: { $ref: '#/components/responses/Problem' }

  /inbox/{id}/read:
    put:
      operationId: markInboxItemRead
      tags: [Inbox]
      summary: Mark an inbox item as read
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The member has no unread item with this id. }
        default: { $ref: '#/components/responses/Problem' }

  /bookmarks:
    get:
      operationId: listBookmarks
      tags: [Bookmarks]
      summary: List all of the member's bookmarks, newest first
      security: [{ member: [] }]
      responses:
        '200':
          description: At most 200 bookmarks. The app stores the whole list, so it has no pages.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Bookmark' } }
        default: { $ref: '#/components/responses/Problem' }

  /campsites/{id}/bookmark:
    put:
      operationId: addBookmark
      tags: [Bookmarks]
      summary: Bookmark a campsite; repeating the request changes nothing
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                createdAt:
                  type: string
                  format: date-time
                  maxLength: 40
                  description: When the member saved it, which lets Undo restore its position. Only a past time is used.
      responses:
        '200':
          description: The bookmark.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Bookmark' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeBookmark
      tags: [Bookmarks]
      summary: Remove a bookmark, if it exists
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The campsite is not bookmarked. }
        default: { $ref: '#/components/responses/Problem' }

  /checklists:
    get:
      operationId: listChecklists
      tags: [Checklists]
      summary: List all of the member's checklists with their items
      security: [{ member: [] }]
      responses:
        '200':
          description: At most 30 checklists. The app stores the whole list, so it has no pages.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Checklist' } }
        default: { $ref: '#/components/responses/Problem' }

  /checklists/{id}:
    put:
      operationId: saveChecklist
      tags: [Checklists]
      summary: Create or replace a checklist
      description: |
        The app chooses the id, which is unique per member. The response is `version_conflict`
        when another device has changed or deleted the checklist since `baseVersion`.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChecklistUpload' }
      responses:
        '204': { description: This version or a later one of the same change is stored. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteChecklist
      tags: [Checklists]
      summary: Delete a checklist, if it exists
      description: |
        The response is `version_conflict` when another device has changed the checklist since
        `baseVersion`.
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: baseVersion
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ChecklistBaseVersion' }
        - name: changeId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '204': { description: The checklist does not exist. }
        default: { $ref: '#/components/responses/Problem' }

  /reports:
    post:
      operationId: createReport
      tags: [Reports]
      summary: Report a post, a comment or a chat message
      description: |
        Repeating a report returns the earlier one. Three open reports from three members hide a
        chat message until a moderator reviews it.
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReport' }
      responses:
        '201':
          description: The report.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Report' }
        default: { $ref: '#/components/responses/Problem' }

  /me/blocks:
    get:
      operationId: listBlockedUsers
      tags: [Reports]
      summary: List all users whom the member has blocked, newest first
      security: [{ member: [] }]
      responses:
        '200':
          description: The whole list as one page, since the app filters live messages with it.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/BlockedUser' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }

  /me/blocks/{id}:
    put:
      operationId: blockUser
      tags: [Reports]
      summary: Block a user
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unblockUser
      tags: [Reports]
      summary: Unblock a user
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The user is not blocked. }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/queue-counts:
    get:
      operationId: getQueueCounts
      tags: [Moderation]
      summary: Count what awaits review
      security: [{ moderator: [] }]
      responses:
        '200':
          description: The length of each queue.
          content:
            application/json:
              schema:
                type: object
                required: [openCaseCount, pendingCorrectionCount]
                properties:
                  openCaseCount: { type: integer }
                  pendingCorrectionCount: { type: integer }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/report-cases:
    get:
      operationId: listReportCases
      tags: [Moderation]
      summary: List reports grouped by target
      description: Open cases come oldest first, and the others most recently reviewed first.
      security: [{ moderator: [] }]
      parameters:
        - name: status
          in: query
          schema: { type: string, enum: [open, hidden, closed], default: open }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of cases.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ReportCase' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/report-cases/{id}/review:
    post:
      operationId: reviewReportCase
      tags: [Moderation]
      summary: Hide or restore the target, or dismiss its reports
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportCaseReview' }
      responses:
        '204': { description: The open reports are resolved. }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/suspensions:
    get:
      operationId: listSuspendedUsers
      tags: [Moderation]
      summary: List suspended users, most recently suspended first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of users.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/SuspendedUser' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/suspensions/{id}:
    put:
      operationId: suspendUser
      tags: [Moderation]
      summary: Suspend a member who is not a moderator from publishing and reporting
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The user is suspended. }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unsuspendUser
      tags: [Moderation]
      summary: End a user's suspension
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204': { description: The user is not suspended. }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/actions:
    get:
      operationId: listModerationActions
      tags: [Moderation]
      summary: List the recorded actions of all moderators, newest first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of actions.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ModerationAction' } }
                  nextCursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/campsites:
    post:
      operationId: createCampsite
      tags: [Moderation]
      summary: Create a campsite
      security: [{ moderator: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCampsite' }
      responses:
        '201':
          description: The campsite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campsite' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/campsites/{id}:
    patch:
      operationId: editCampsite
      tags: [Moderation]
      summary: Change fields of a campsite
      description: Later imports keep the given fields and update the others.
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CampsiteChanges' }
      responses:
        '200':
          description: The updated campsite.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Campsite' }
        default: { $ref: '#/components/responses/Problem' }

  /corrections:
    post:
      operationId: createCorrection
      tags: [Corrections]
      summary: Suggest a correction to a campsite
      security: [{ member: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCorrection' }
      responses:
        '201':
          description: The correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Correction' }
        default: { $ref: '#/components/responses/Problem' }

  /me/corrections:
    get:
      operationId: listOwnCorrections
      tags: [Corrections]
      summary: List the member's corrections, newest first
      security: [{ member: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of corrections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionPage' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/corrections:
    get:
      operationId: listPendingCorrections
      tags: [Corrections]
      summary: List the pending corrections, oldest first
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: A page of corrections.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionPage' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/corrections/{id}:
    get:
      operationId: getCorrection
      tags: [Corrections]
      summary: Get a correction with the campsite's current values
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The correction.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Correction' }
        default: { $ref: '#/components/responses/Problem' }

  /moderation/corrections/{id}/review:
    post:
      operationId: reviewCorrection
      tags: [Corrections]
      summary: Accept a correction and change the campsite, or reject it
      security: [{ moderator: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionReview' }
      responses:
        '204': { description: The outcome is in the member's inbox. }
        default: { $ref: '#/components/responses/Problem' }

components:
  securitySchemes:
    member:
      type: http
      scheme: bearer
      description: The token from `POST /auth/session`.
    moderator:
      type: http
      scheme: bearer
      description: The token of a user with the moderator role.

  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 1000 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 20 }

    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: The same for every attempt to create one resource.
      schema: { $ref: '#/components/schemas/Id' }

  responses:
    Problem:
      description: An error.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }

    Post:
      description: The post.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Post' }
    PostPage:
      description: A page of posts.
      content:
        application/json:
          schema:
            type: object
            required: [items, nextCursor]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/PostSummary' } }
              nextCursor: { $ref: '#/components/schemas/NextCursor' }
    PostLike:
      description: The state after the request. Repeating the request changes nothing.
      content:
        application/json:
          schema:
            type: object
            required: [isLiked, likeCount]
            properties:
              isLiked: { type: boolean }
              likeCount: { type: integer }

  schemas:
    Id:
      type: string
      description: A lowercase UUID.
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'

    NextCursor:
      type: string
      nullable: true
      description: Null on the last page.

    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { type: string, description: A key of the catalogue in `src/errors.js`. }
        detail: { type: string }
        retryAfterSeconds: { type: integer }

    AuthorizationSettings:
      type: object
      required: [authorizationEndpoint, clientId]
      properties:
        authorizationEndpoint: { type: string }
        clientId: { type: string }

    AuthorizationResult:
      type: object
      additionalProperties: false
      required: [code, codeVerifier, redirectUri, nonce]
      properties:
        code: { type: string, minLength: 1, maxLength: 4096 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
        redirectUri: { type: string, format: uri, maxLength: 500 }
        nonce: { type: string, minLength: 1, maxLength: 200 }
        issuer: { type: string, maxLength: 500, description: The redirect's `iss` parameter. }

    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }

    User:
      type: object
      additionalProperties: false
      required:
        [
          id,
          nickname,
          role,
          hasAcceptedRules,
          isSuspended,
          vacancyAlertsOn,
          openingAlertsOn,
          nightAlertsOn,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string, nullable: true, description: Null until the user chooses one. }
        role: { type: string, enum: [member, moderator] }
        hasAcceptedRules: { type: boolean }
        isSuspended: { type: boolean }
        vacancyAlertsOn: { type: boolean }
        openingAlertsOn: { type: boolean }
        nightAlertsOn: { type: boolean }
        createdAt: { type: string, format: date-time }

    UserChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        nickname: { type: string, minLength: 2, maxLength: 20 }
        hasAcceptedRules: { type: boolean, enum: [true] }
        vacancyAlertsOn: { type: boolean }
        openingAlertsOn: { type: boolean }
        nightAlertsOn: { type: boolean }

    Author:
      type: object
      nullable: true
      description: Null when the account is deleted.
      additionalProperties: false
      required: [id, nickname]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string }

    Photo:
      type: object
      additionalProperties: false
      required: [id, url, thumbnailUrl, width, height]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        url: { type: string, description: A path on this server. }
        thumbnailUrl: { type: string, description: A path on this server. }
        width: { type: integer }
        height: { type: integer }

    Region:
      type: string
      description: '`jeonnam` includes Gwangju.'
      enum:
        [
          seoul,
          gyeonggi,
          incheon,
          gangwon,
          chungbuk,
          chungnam,
          daejeon,
          sejong,
          jeonbuk,
          jeonnam,
          gyeongbuk,
          gyeongnam,
          daegu,
          ulsan,
          busan,
          jeju,
        ]

    LocationType:
      type: string
      enum: [mountain, valley, beach, lake, forest, island, city, river]

    FloorType:
      type: string
      enum: [grass, gravel, deck, sand, soil]

    Amenity:
      type: string
      enum: [power, toilet, shower, sink, store, pets, wifi]

    SocialLink:
      type: object
      additionalProperties: false
      required: [kind, url, title]
      properties:
        kind: { type: string, enum: [video, review] }
        url: { type: string, maxLength: 2000 }
        title: { type: string, minLength: 1, maxLength: 120 }

    CampsiteSummary:
      type: object
      required:
        [
          id,
          name,
          region,
          district,
          romanizedDistrict,
          lat,
          lng,
          locationTypes,
          floorTypes,
          amenities,
          isOutdoor,
          isClosed,
          photos,
          reservationUrl,
          reservationOpensAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        region: { $ref: '#/components/schemas/Region' }
        district: { type: string, description: The city or county in Korean. Can be empty. }
        romanizedDistrict: { type: string }
        lat: { type: number }
        lng: { type: number }
        locationTypes: { type: array, items: { $ref: '#/components/schemas/LocationType' } }
        floorTypes: { type: array, items: { $ref: '#/components/schemas/FloorType' } }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        isOutdoor: { type: boolean }
        isClosed: { type: boolean, description: Temporarily closed today. }
        photos:
          type: array
          description: Absolute URLs, or paths on this server.
          items: { type: string }
        reservationUrl: { type: string, nullable: true }
        reservationOpensAt: { type: string, format: date-time, nullable: true }

    Campsite:
      allOf:
        - $ref: '#/components/schemas/CampsiteSummary'
        - type: object
          required:
            [address, tagline, description, phone, closedUntil, socialLinks, isImported, updatedAt]
          properties:
            address: { type: string }
            tagline: { type: string, nullable: true }
            description: { type: string, nullable: true }
            phone: { type: string, nullable: true }
            closedUntil: { type: string, format: date, nullable: true }
            socialLinks: { type: array, items: { $ref: '#/components/schemas/SocialLink' } }
            isImported:
              type: boolean
              description: The record is from GoCamping. Credit the Korea Tourism Organization.
            updatedAt: { type: string, format: date-time }

    CampsiteSearchResult:
      allOf:
        - $ref: '#/components/schemas/CampsiteSummary'
        - type: object
          required: [distanceKm, isImported]
          properties:
            distanceKm: { type: number, nullable: true, description: Null without a position. }
            isImported: { type: boolean }

    CampsitePage:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CampsiteSearchResult' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        totalCount: { type: integer }

    Forecast:
      type: object
      additionalProperties: false
      required: [hourlyForecasts, dailyForecasts, fetchedAt, isStale]
      properties:
        hourlyForecasts:
          type: array
          description: 72 hours, starting with the current one.
          items: { $ref: '#/components/schemas/WeatherHour' }
        dailyForecasts:
          type: array
          description: 7 days, starting with the remaining hours of today.
          items: { $ref: '#/components/schemas/WeatherDay' }
        fetchedAt: { type: string, format: date-time, description: When Windy sent the data. }
        isStale: { type: boolean }

    WeatherHour:
      type: object
      description: A value that Windy did not provide is null.
      additionalProperties: false
      required: [time, windSpeed, windDirection, windGust, precipMm, tempC]
      properties:
        time: { type: string, format: date-time }
        windSpeed: { type: number, nullable: true, description: Sustained wind in m/s. }
        windDirection:
          type: integer
          nullable: true
          minimum: 0
          maximum: 359
          description: Where the wind comes from, in degrees clockwise from north.
        windGust: { type: number, nullable: true, description: In m/s. }
        precipMm: { type: number, nullable: true, description: During the hour after `time`. }
        tempC: { type: number, nullable: true }

    WeatherDay:
      type: object
      description: An extreme covers the hours that have a value, and is null when none has.
      additionalProperties: false
      required: [date, maxWindSpeed, maxWindGust, precipMm, minTempC, maxTempC]
      properties:
        date: { type: string, format: date }
        maxWindSpeed: { type: number, nullable: true }
        maxWindGust: { type: number, nullable: true }
        precipMm:
          type: number
          nullable: true
          description: The day's total. Null when the value of any hour is missing.
        minTempC: { type: number, nullable: true }
        maxTempC: { type: number, nullable: true }

    MapLayer:
      type: string
      enum: [wind, gust, rain]

    EpochHour:
      type: integer
      description: Whole hours since 1970-01-01T00:00Z.
      minimum: 0
      maximum: 10000000

    MapMarker:
      type: object
      required: [id, lat, lng, region, locationTypes, floorTypes, amenities, isOutdoor]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        lat: { type: number }
        lng: { type: number }
        region: { $ref: '#/components/schemas/Region' }
        locationTypes: { type: array, items: { $ref: '#/components/schemas/LocationType' } }
        floorTypes: { type: array, items: { $ref: '#/components/schemas/FloorType' } }
        amenities: { type: array, items: { $ref: '#/components/schemas/Amenity' } }
        isOutdoor: { type: boolean }

    MapMarkerList:
      type: object
      required: [catalogueVersion, items]
      properties:
        catalogueVersion: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/MapMarker' } }

    MapForecast:
      type: object
      required: [version, fetchedAt, firstEpochHour, hourCount]
      properties:
        version: { type: integer, description: Changes with every refresh of the grid. }
        fetchedAt:
          type: string
          format: date-time
          description: The median of the times at which the grid points were fetched.
        firstEpochHour: { $ref: '#/components/schemas/EpochHour' }
        hourCount: { type: integer, description: At most 72. The first is the current hour. }

    MarkerValues:
      type: object
      required: [catalogueVersion, layer, values]
      properties:
        catalogueVersion: { type: string }
        layer: { $ref: '#/components/schemas/MapLayer' }
        values:
          type: array
          description: In m/s or mm, in the order of the marker list with this `catalogueVersion`.
          items: { type: number, nullable: true }

    MarkerMatches:
      type: object
      required: [catalogueVersion, markerIndexes]
      properties:
        catalogueVersion: { type: string }
        markerIndexes:
          type: array
          description: Indexes into the marker list with this `catalogueVersion`.
          items: { type: integer }

    ChatMessage:
      type: object
      additionalProperties: false
      required:
        [
          id,
          campsiteId,
          clientMessageId,
          userId,
          author,
          text,
          replyTo,
          sequence,
          revision,
          hidden,
          deleted,
          sentAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        campsiteId: { $ref: '#/components/schemas/Id' }
        clientMessageId: { $ref: '#/components/schemas/Id' }
        userId: { type: string, nullable: true, description: Null when the account is deleted. }
        author: { $ref: '#/components/schemas/Author' }
        text: { type: string, nullable: true, description: Null when hidden or deleted. }
        replyTo: { $ref: '#/components/schemas/ChatQuote' }
        sequence: { type: integer, description: The room's revision when the message was sent. }
        revision: { type: integer, description: The room's revision at the message's last change. }
        hidden: { type: boolean }
        deleted: { type: boolean }
        sentAt: { type: string, format: date-time }

    ChatQuote:
      type: object
      nullable: true
      description: The message that a reply quotes.
      additionalProperties: false
      required: [id, author, text, sequence, revision, hidden, deleted]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        author: { $ref: '#/components/schemas/Author' }
        text: { type: string, nullable: true, description: Null when hidden or deleted. }
        sequence: { type: integer }
        revision: { type: integer }
        hidden: { type: boolean }
        deleted: { type: boolean }

    ChatMessagePage:
      type: object
      additionalProperties: false
      required: [items, nextCursor, revision]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ChatMessage' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
        revision:
          type: integer
          description: The room's revision, read before `items`, which are at least this current.

    ChatClientFrame:
      description: A JSON text frame that a client sends on `/ws/chat`.
      type: object
      required: [type]
      discriminator: { propertyName: type }
      oneOf:
        - type: object
          additionalProperties: false
          required: [type, text]
          properties:
            type: { type: string, enum: [message.send] }
            text: { type: string, minLength: 1, maxLength: 500 }
            clientMessageId: { $ref: '#/components/schemas/Id' }
            replyToId: { $ref: '#/components/schemas/Id' }
        - type: object
          additionalProperties: false
          required: [type, messageId, reason]
          properties:
            type: { type: string, enum: [report.create] }
            messageId: { $ref: '#/components/schemas/Id' }
            reason: { type: string, minLength: 1, maxLength: 200 }
        - type: object
          additionalProperties: false
          required: [type]
          properties:
            type: { type: string, enum: [ping] }

    ChatServerFrame:
      description: A JSON text frame that the server sends on `/ws/chat`.
      type: object
      required: [type]
      discriminator: { propertyName: type }
      oneOf:
        - type: object
          description: |
            `room.joined` is the first frame; every later change reaches the socket.
            `room.changed` replaces the events of a bulk change: the client pages forward.
          additionalProperties: false
          required: [type]
          properties:
            type: { type: string, enum: [room.joined, room.changed, pong] }
        - type: object
          description: The room receives these in revision order; only the sender receives `message.ack`.
          additionalProperties: false
          required: [type, message]
          properties:
            type:
              type: string
              enum: [message.new, message.hidden, message.restored, message.deleted, message.ack]
            message: { $ref: '#/components/schemas/ChatMessage' }
        - type: object
          additionalProperties: false
          required: [type, messageId]
          properties:
            type: { type: string, enum: [report.ack] }
            messageId: { $ref: '#/components/schemas/Id' }
        - type: object
          additionalProperties: false
          required: [type, participantCount]
          properties:
            type: { type: string, enum: [presence] }
            participantCount: { type: integer }
        - type: object
          description: The answer to a refused frame, with that frame's `clientMessageId` if it has one.
          additionalProperties: false
          required: [type, code, detail]
          properties:
            type: { type: string, enum: [error] }
            code: { type: string, description: A key of the catalogue in `src/errors.js`. }
            detail: { type: string }
            retryAfterSeconds: { type: integer }
            clientMessageId: { $ref: '#/components/schemas/Id' }

    PostKind:
      type: string
      enum: [board, recipe]

    PostTopic:
      type: string
      enum: [knowHow, questions, gear, campLife]

    PostInput:
      type: object
      description: |
        A board post takes `topic`, which is `campLife` when omitted.
        A recipe requires `ingredients`, `servings` and `cookMinutes`.
      additionalProperties: false
      required: [kind, title, body]
      properties:
        kind: { $ref: '#/components/schemas/PostKind' }
        title: { type: string, minLength: 1, maxLength: 80 }
        body: { type: string, minLength: 1, maxLength: 5000 }
        photoIds:
          type: array
          maxItems: 5
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }
        campsiteId: { $ref: '#/components/schemas/Id' }
        topic: { $ref: '#/components/schemas/PostTopic' }
        ingredients:
          type: array
          minItems: 1
          maxItems: 30
          items: { type: string, minLength: 1, maxLength: 60 }
        servings: { type: integer, minimum: 1, maximum: 20 }
        cookMinutes: { type: integer, minimum: 1, maximum: 1440 }

    PostSummary:
      type: object
      required:
        [
          id,
          kind,
          topic,
          title,
          excerpt,
          photos,
          author,
          campsite,
          servings,
          cookMinutes,
          likeCount,
          commentCount,
          isLiked,
          hidden,
          createdAt,
          editedAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/PostKind' }
        topic: { type: string, nullable: true, description: A PostTopic. Null for a recipe. }
        title: { type: string }
        excerpt: { type: string, description: The first 140 characters of the body. }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        author: { $ref: '#/components/schemas/Author' }
        campsite:
          type: object
          nullable: true
          required: [id, name]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            name: { type: string }
        servings: { type: integer, nullable: true }
        cookMinutes: { type: integer, nullable: true }
        likeCount: { type: integer }
        commentCount: { type: integer, description: Excludes hidden and deleted comments. }
        isLiked: { type: boolean }
        hidden: { type: boolean }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time, nullable: true }

    Post:
      allOf:
        - $ref: '#/components/schemas/PostSummary'
        - type: object
          required: [body, ingredients, isAuthorBlocked]
          properties:
            body: { type: string }
            ingredients: { type: array, nullable: true, items: { type: string } }
            isAuthorBlocked: { type: boolean, description: The member has blocked the author. }

    CommentInput:
      type: object
      additionalProperties: false
      required: [text]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000 }
        parentId: { $ref: '#/components/schemas/Id' }

    Comment:
      type: object
      description: '`text`, `author` and `parentAuthor` are null unless `status` is `visible`.'
      additionalProperties: false
      required:
        [
          id,
          postId,
          parentId,
          threadNumber,
          sequenceNumber,
          status,
          text,
          author,
          parentAuthor,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        postId: { $ref: '#/components/schemas/Id' }
        parentId: { type: string, nullable: true, description: The comment that a reply answers. }
        threadNumber: { type: integer, description: The first sort key. A reply has its parent's. }
        sequenceNumber: { type: integer, description: The second sort key. }
        status: { type: string, enum: [visible, hidden, deleted, blocked] }
        text: { type: string, nullable: true }
        author: { $ref: '#/components/schemas/Author' }
        parentAuthor: { $ref: '#/components/schemas/Author' }
        createdAt: { type: string, format: date-time }

    AlertZone:
      type: string
      nullable: true
      minLength: 1
      maxLength: 60
      description: Null matches any single zone.

    NewAlert:
      type: object
      additionalProperties: false
      required: [campsiteId, kind]
      description: A vacancy alert requires `checkIn` and `nights`. An opening alert ignores them.
      properties:
        campsiteId: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [vacancy, opening] }
        checkIn: { type: string, format: date, nullable: true }
        nights: { type: integer, minimum: 1, maximum: 7, nullable: true }
        zone: { $ref: '#/components/schemas/AlertZone' }

    NewVacancyAlerts:
      type: object
      additionalProperties: false
      required: [campsiteId, checkIns, nights]
      properties:
        campsiteId: { $ref: '#/components/schemas/Id' }
        checkIns:
          type: array
          minItems: 1
          maxItems: 10
          uniqueItems: true
          items: { type: string, format: date }
        nights: { type: integer, minimum: 1, maximum: 7 }
        zone: { $ref: '#/components/schemas/AlertZone' }

    Alert:
      type: object
      additionalProperties: false
      required:
        [
          id,
          userId,
          campsiteId,
          campsite,
          kind,
          checkIn,
          nights,
          zone,
          status,
          countsTowardLimit,
          freeCount,
          freeZone,
          lastCheckedAt,
          triggeredAt,
          lastNotifiedAt,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        userId: { $ref: '#/components/schemas/Id' }
        campsiteId: { $ref: '#/components/schemas/Id' }
        campsite: { $ref: '#/components/schemas/CampsiteSummary' }
        kind: { type: string, enum: [vacancy, opening] }
        checkIn: { type: string, format: date, nullable: true }
        nights: { type: integer, nullable: true }
        zone: { $ref: '#/components/schemas/AlertZone' }
        status: { type: string, enum: [active, triggered, expired, cancelled] }
        countsTowardLimit: { type: boolean, description: It is one of the user's 10 alerts. }
        freeCount:
          type: integer
          nullable: true
          description: The pitches free for the whole stay at `lastCheckedAt`.
        freeZone: { type: string, nullable: true, description: The zone of those pitches. }
        lastCheckedAt:
          type: string
          format: date-time
          nullable: true
          description: The last check that found the stay free or full.
        triggeredAt: { type: string, format: date-time, nullable: true }
        lastNotifiedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }

    AlertPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    AvailabilityCalendar:
      type: object
      additionalProperties: false
      required: [zones, availability, checkedAt, isStale]
      properties:
        zones: { type: array, items: { type: string } }
        availability:
          type: array
          description: Unknown nights are omitted.
          items:
            type: object
            additionalProperties: false
            required: [date, zone, freeCount]
            properties:
              date: { type: string, format: date }
              zone: { type: string }
              freeCount: { type: integer }
        checkedAt: { type: string, format: date-time, nullable: true }
        isStale: { type: boolean, description: The latest request to the source failed. }

    BookingFeed:
      type: object
      additionalProperties: false
      required: [kind, url]
      properties:
        kind: { type: string, enum: [json, icalendar] }
        url: { type: string, minLength: 1, maxLength: 2000 }
        zone:
          type: string
          nullable: true
          maxLength: 60
          description: The zone of an iCalendar feed's pitch. A JSON feed names its own zones.

    BookingFeedList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, maxItems: 60, items: { $ref: '#/components/schemas/BookingFeed' } }

    PushToken:
      type: object
      additionalProperties: false
      required: [token, platform, locale]
      properties:
        token: { type: string, pattern: '^[ -~]+$', maxLength: 1024 }
        platform: { type: string, enum: [ios, android] }
        locale: { type: string, enum: [en, ko] }

    InboxItem:
      type: object
      additionalProperties: false
      required: [id, kind, actor, postId, commentId, details, isRead, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind:
          type: string
          enum: [vacancy, opening_reminder, opening, comment, reply, correction]
        actor: { $ref: '#/components/schemas/Author' }
        campsite: { $ref: '#/components/schemas/CampsiteSummary' }
        postId: { type: string, nullable: true }
        commentId: { type: string, nullable: true }
        details:
          type: object
          description: The properties depend on `kind`.
          properties:
            checkIn: { type: string, format: date }
            nights: { type: integer }
            zone: { type: string }
            freeCount: { type: integer }
            opensAt: { type: string, format: date-time }
            postTitle: { type: string }
            excerpt: { type: string }
            field: { type: string }
            status: { type: string, enum: [accepted, rejected] }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }

    Bookmark:
      type: object
      required: [campsite, createdAt]
      properties:
        campsite: { $ref: '#/components/schemas/CampsiteSummary' }
        createdAt: { type: string, format: date-time }

    ChecklistItem:
      type: object
      additionalProperties: false
      required: [id, label, qty, category, checked, order]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { type: string, minLength: 1, maxLength: 60 }
        qty: { type: integer, minimum: 1, maximum: 99 }
        category:
          type: string
          minLength: 1
          maxLength: 20
          description: The key of one of the app's categories, or the member's own name for one.
        checked: { type: boolean }
        order: { type: integer, minimum: 0, maximum: 199 }

    Checklist:
      type: object
      additionalProperties: false
      required: [id, title, order, items, version, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { type: string }
        order: { type: number }
        items: { type: array, items: { $ref: '#/components/schemas/ChecklistItem' } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }

    ChecklistBaseVersion:
      type: integer
      minimum: 0
      maximum: 2000000000
      description: The stored version on which the edits were made, or 0 for a new checklist.

    ChecklistUpload:
      type: object
      additionalProperties: false
      required: [title, order, items, version, baseVersion, changeId]
      description: '`changeId` is the same for all of the edits that a device made on `baseVersion`.'
      properties:
        title: { type: string, minLength: 1, maxLength: 60 }
        order:
          type: number
          minimum: -1000000000000000
          maximum: 1000000000000000
          description: The sort key among the member's checklists.
        items:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/ChecklistItem' }
        version:
          type: integer
          minimum: 1
          maximum: 2000000000
          description: '`baseVersion` plus the number of edits.'
        baseVersion: { $ref: '#/components/schemas/ChecklistBaseVersion' }
        changeId: { $ref: '#/components/schemas/Id' }

    ReportTargetType:
      type: string
      enum: [post, comment, chat]

    NewReport:
      type: object
      additionalProperties: false
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reason:
          type: string
          minLength: 1
          maxLength: 200
          description: A code that the app localizes, such as `spam`, or the reporter's own words.

    Report:
      type: object
      additionalProperties: false
      required: [id, targetType, targetId, reporterId, reason, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        reporterId: { $ref: '#/components/schemas/Id' }
        reason: { type: string }
        status: { type: string, enum: [open, resolved] }

    BlockedUser:
      type: object
      additionalProperties: false
      required: [id, nickname, blockedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string }
        blockedAt: { type: string, format: date-time }

    ReportCaseStatus:
      type: string
      description: |
        `open` awaits review, `hidden` was hidden by a moderator, and `closed` was restored or
        dismissed. A new report reopens a closed case.
      enum: [open, hidden, closed]

    ReportCase:
      type: object
      description: The reports of one target.
      additionalProperties: false
      required:
        [
          id,
          targetType,
          targetId,
          status,
          statusChangedAt,
          moderator,
          author,
          content,
          reportCount,
          reasons,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/ReportCaseStatus' }
        statusChangedAt: { type: string, format: date-time }
        moderator: { $ref: '#/components/schemas/Author' }
        author: { $ref: '#/components/schemas/ReportedAuthor' }
        content: { $ref: '#/components/schemas/ReportedContent' }
        reportCount:
          type: integer
          description: The open reports of an open case, or all reports of a reviewed one.
        reasons:
          type: array
          description: The 10 most frequent reasons, most frequent first.
          items:
            type: object
            additionalProperties: false
            required: [reason, reportCount]
            properties:
              reason: { type: string }
              reportCount: { type: integer }

    ReportedAuthor:
      type: object
      nullable: true
      description: Null when the account is deleted.
      additionalProperties: false
      required: [id, nickname, role, isSuspended, hiddenContentCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string }
        role: { type: string, enum: [member, moderator] }
        isSuspended: { type: boolean }
        hiddenContentCount: { type: integer }

    ReportedContent:
      type: object
      nullable: true
      description: Null when the content is deleted.
      additionalProperties: false
      required: [text, photos, isHidden, post, campsite, context]
      properties:
        text: { type: string }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        isHidden: { type: boolean }
        post:
          type: object
          nullable: true
          description: The reported post, or the post of the reported comment.
          additionalProperties: false
          required: [id, title, isHidden]
          properties:
            id: { $ref: '#/components/schemas/Id' }
            title: { type: string }
            isHidden: { type: boolean }
        campsite: { $ref: '#/components/schemas/CampsiteReference' }
        context:
          type: array
          description: The preceding chat messages, or the parent comment.
          items:
            type: object
            additionalProperties: false
            required: [author, text]
            properties:
              author: { $ref: '#/components/schemas/Author' }
              text: { type: string }

    CampsiteReference:
      type: object
      nullable: true
      additionalProperties: false
      required: [id, name]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }

    ReportCaseReview:
      type: object
      additionalProperties: false
      required: [decision]
      properties:
        decision:
          type: string
          description: The target is visible after both `restore` and `dismiss`.
          enum: [hide, restore, dismiss]
        expectedStatus:
          type: string
          description: The status that the moderator saw. Any other gives `already_reviewed`.
          enum: [open, hidden, closed]
          default: open

    SuspendedUser:
      type: object
      additionalProperties: false
      required: [id, nickname, suspendedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        nickname: { type: string }
        suspendedAt: { type: string, format: date-time }

    ModerationAction:
      type: object
      additionalProperties: false
      required:
        [
          id,
          kind,
          moderator,
          user,
          campsite,
          targetType,
          targetId,
          excerpt,
          changedFields,
          createdAt,
        ]
      properties:
        id: { type: integer }
        kind:
          type: string
          enum:
            [
              hide,
              restore,
              dismiss,
              suspend,
              unsuspend,
              acceptCorrection,
              rejectCorrection,
              createCampsite,
              editCampsite,
            ]
        moderator: { $ref: '#/components/schemas/Author' }
        user: { $ref: '#/components/schemas/Author' }
        campsite: { $ref: '#/components/schemas/CampsiteReference' }
        targetType: { type: string, nullable: true }
        targetId: { type: string, nullable: true }
        excerpt:
          type: string
          nullable: true
          description: The start of the target's current text. Null when it is deleted.
        changedFields: { type: array, items: { type: string } }
        createdAt: { type: string, format: date-time }

    CampsiteChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        region: { $ref: '#/components/schemas/Region' }
        district: { type: string, maxLength: 20 }
        address: { type: string, maxLength: 200 }
        lat: { type: number, minimum: 33, maximum: 39 }
        lng: { type: number, minimum: 124, maximum: 132 }
        locationTypes:
          type: array
          maxItems: 8
          uniqueItems: true
          items: { $ref: '#/components/schemas/LocationType' }
        floorTypes:
          type: array
          maxItems: 5
          uniqueItems: true
          items: { $ref: '#/components/schemas/FloorType' }
        amenities:
          type: array
          maxItems: 7
          uniqueItems: true
          items: { $ref: '#/components/schemas/Amenity' }
        isOutdoor: { type: boolean }
        tagline: { type: string, nullable: true, maxLength: 200 }
        description: { type: string, nullable: true, maxLength: 5000 }
        phone: { type: string, nullable: true, maxLength: 40 }
        isClosed: { type: boolean }
        closedUntil: { type: string, format: date, pattern: '^2\d{3}-', nullable: true }
        reservationUrl: { type: string, nullable: true, maxLength: 2000 }
        reservationOpensAt:
          { type: string, format: date-time, pattern: '^2\d{3}-', maxLength: 40, nullable: true }
        photos:
          type: array
          description: Web URLs, and the `url` of the campsite's photos or the moderator's uploads.
          maxItems: 10
          uniqueItems: true
          items: { type: string, maxLength: 2000 }
        socialLinks:
          type: array
          maxItems: 20
          items: { $ref: '#/components/schemas/SocialLink' }

    NewCampsite:
      type: object
      additionalProperties: false
      required: [fields]
      properties:
        id:
          description: Chosen by the client, so that a repeated request updates the same campsite.
          allOf:
            - $ref: '#/components/schemas/Id'
        fields:
          allOf:
            - $ref: '#/components/schemas/CampsiteChanges'
          required: [name, region, address, lat, lng]

    CorrectionField:
      type: string
      enum:
        [
          name,
          description,
          address,
          position,
          phone,
          isOutdoor,
          locationTypes,
          floorTypes,
          amenities,
          reservationUrl,
          reservationOpensAt,
          closure,
          photos,
          socialLinks,
          other,
        ]

    NewCorrection:
      type: object
      additionalProperties: false
      required: [campsiteId, field, text]
      properties:
        clientCorrectionId:
          description: A repeated request with the same id returns the first correction.
          allOf:
            - $ref: '#/components/schemas/Id'
        campsiteId: { $ref: '#/components/schemas/Id' }
        field: { $ref: '#/components/schemas/CorrectionField' }
        text: { type: string, minLength: 1, maxLength: 1000 }
        photoIds:
          type: array
          maxItems: 3
          uniqueItems: true
          items: { $ref: '#/components/schemas/Id' }

    Correction:
      type: object
      additionalProperties: false
      required:
        [id, campsite, author, field, text, photos, status, reviewNote, reviewedAt, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        campsite: { $ref: '#/components/schemas/Campsite' }
        author: { $ref: '#/components/schemas/Author' }
        field: { $ref: '#/components/schemas/CorrectionField' }
        text: { type: string }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        status: { type: string, enum: [pending, accepted, rejected] }
        reviewNote: { type: string, nullable: true }
        reviewedAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }

    CorrectionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Correction' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }

    CorrectionReview:
      type: object
      description: |
        `changes` requires the status `accepted`. Its `photos` may also hold the `url` of the
        correction's photos, which are copied to the campsite.
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [accepted, rejected] }
        changes: { $ref: '#/components/schemas/CampsiteChanges' }
        reviewNote: { type: string, maxLength: 300, description: Shown to the member. }
