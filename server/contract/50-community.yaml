paths:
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
components:
  parameters:
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: The same for every attempt to create one resource.
      schema: { $ref: '#/components/schemas/Id' }
  responses:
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
