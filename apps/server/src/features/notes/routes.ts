import {
  idSchema,
  noteCountSchema,
  noteInputSchema,
  notePatchSchema,
  noteSchema,
  replyInputSchema,
} from '@pegbar/model';
import type { FastifyRequest } from 'fastify';
import { timestamp } from '../../platform/clock.ts';
import type { Queries } from '../../platform/database/database.ts';
import type { Routes } from '../../platform/http/create-http-app.ts';
import { idParamsSchema, NO_CONTENT } from '../../platform/http/schemas.ts';
import type { Services } from '../../services.ts';
import { membersOf } from '../access/access.ts';
import { callerOf } from '../access/guard.ts';
import { requireShot } from '../shots/shot-rows.ts';
import { noteCounts, requireNote, shownNotes } from './note-rows.ts';
import { addNote, addReply, deleteNote, deleteReply, updateNote, type NotedShot } from './write-notes.ts';

const ofShot = { access: membersOf('shot') };
const ofNote = { access: membersOf('note') };

export function noteRoutes(app: Routes, services: Pick<Services, 'database' | 'contents' | 'clock'>): void {
  const { database, contents, clock } = services;
  const editOf = (request: FastifyRequest) => ({ userId: callerOf(request).id, at: timestamp(clock()) });

  async function loadShot(db: Queries, shotId: string): Promise<NotedShot> {
    const shot = await requireShot(db, shotId);
    return { shot, content: await contents.load(db, shot) };
  }

  async function loadNote(db: Queries, id: string) {
    const note = await requireNote(db, id);
    return { note, noted: await loadShot(db, note.shotId) };
  }

  const shown = async (db: Queries, { shot, content }: NotedShot, id: string) =>
    (await shownNotes(db, shot.id, content, id))[0]!;

  app.get(
    '/films/:id/note-counts',
    {
      config: { access: membersOf('film') },
      schema: {
        summary: "How many unresolved notes each of a film's shots has",
        params: idParamsSchema,
        response: { 200: noteCountSchema.array() },
      },
    },
    ({ params }) => database.read((db) => noteCounts(db, params.id)),
  );

  app.get(
    '/shots/:id/notes',
    {
      config: ofShot,
      schema: {
        summary: "A shot's notes with their replies, oldest first",
        params: idParamsSchema,
        response: { 200: noteSchema.array() },
      },
    },
    ({ params }) =>
      database.read(async (db) => shownNotes(db, params.id, (await loadShot(db, params.id)).content)),
  );

  app.post(
    '/shots/:id/notes',
    {
      config: ofShot,
      schema: {
        summary: 'Leave a note on a frame. It needs no lock',
        params: idParamsSchema,
        body: noteInputSchema,
        response: { 200: noteSchema, 201: noteSchema },
      },
    },
    async (request, reply) => {
      const { note, isNew } = await database.write(async (db) => {
        const noted = await loadShot(db, request.params.id);
        const added = await addNote(db, noted, request.body, editOf(request));
        return { ...added, note: await shown(db, noted, added.id) };
      });
      reply.code(isNew ? 201 : 200);
      return note;
    },
  );

  app.get(
    '/notes/:id',
    {
      config: ofNote,
      schema: { summary: 'One note', params: idParamsSchema, response: { 200: noteSchema } },
    },
    ({ params }) => database.read(async (db) => shown(db, (await loadNote(db, params.id)).noted, params.id)),
  );

  app.patch(
    '/notes/:id',
    {
      config: ofNote,
      schema: {
        summary: 'Resolve or reopen a note, or as its author reword it',
        params: idParamsSchema,
        body: notePatchSchema,
        response: { 200: noteSchema },
      },
    },
    (request) =>
      database.write(async (db) => {
        const { note, noted } = await loadNote(db, request.params.id);
        await updateNote(db, noted, note, request.body, editOf(request));
        return shown(db, noted, note.id);
      }),
  );

  app.delete(
    '/notes/:id',
    {
      config: ofNote,
      schema: {
        summary: 'Delete a note with its replies, as its author or an admin',
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await database.write(async (db) => {
        const note = await requireNote(db, request.params.id);
        await deleteNote(db, await requireShot(db, note.shotId), note, editOf(request));
      });
      reply.code(204);
    },
  );

  app.post(
    '/notes/:id/replies',
    {
      config: ofNote,
      schema: {
        summary: 'Reply to a note. The answer is the whole note',
        params: idParamsSchema,
        body: replyInputSchema,
        response: { 200: noteSchema, 201: noteSchema },
      },
    },
    async (request, reply) => {
      const { answer, isNew } = await database.write(async (db) => {
        const { note, noted } = await loadNote(db, request.params.id);
        return {
          isNew: await addReply(db, noted, note, request.body, editOf(request)),
          answer: await shown(db, noted, note.id),
        };
      });
      reply.code(isNew ? 201 : 200);
      return answer;
    },
  );

  app.delete(
    '/notes/:id/replies/:replyId',
    {
      config: ofNote,
      schema: {
        summary: 'Delete a reply, as its author or an admin',
        params: idParamsSchema.extend({ replyId: idSchema }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const { id: noteId, replyId } = request.params;
      await database.write(async (db) => {
        const shot = await requireShot(db, (await requireNote(db, noteId)).shotId);
        await deleteReply(db, shot, { noteId, replyId }, editOf(request));
      });
      reply.code(204);
    },
  );
}
