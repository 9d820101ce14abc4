paths:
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
components:
  schemas:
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
