paths:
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
components:
  schemas:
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
