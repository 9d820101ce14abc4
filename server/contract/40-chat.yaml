paths:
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
components:
  schemas:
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
