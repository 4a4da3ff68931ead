-- A schema version 1 database with every kind of record, as release 1.0.0 writes it.
-- Never edit this file: every later release must open it.
PRAGMA user_version = 1;
CREATE TABLE results (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    tool TEXT NOT NULL,
    created_at TEXT NOT NULL,
    summary TEXT NOT NULL,
    input TEXT NOT NULL,
    payload TEXT NOT NULL
  );
CREATE INDEX results_by_tool ON results (tool, id);
CREATE TABLE draws (
    result_id INTEGER NOT NULL REFERENCES results (id) ON DELETE CASCADE,
    draw_index INTEGER NOT NULL,
    range_size INTEGER NOT NULL,
    bytes_hex TEXT NOT NULL,
    rejected TEXT NOT NULL,
    accepted INTEGER NOT NULL,
    PRIMARY KEY (result_id, draw_index)
  ) WITHOUT ROWID;
CREATE TABLE setups (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    config TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
CREATE TABLE app_state (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );
INSERT INTO results VALUES (1, 'dice', '2027-01-08T19:42:00.000Z', 'Rolled two d6, total 8: 4, 4.', '{"sides":6,"count":2,"modifier":0,"keep":"all"}', '{"sides":6,"count":2,"values":[4,4],"total":8}');
INSERT INTO results VALUES (2, 'dice', '2027-01-08T19:42:00.000Z', 'Rolled two d37, keeping the highest, plus 5, total 34: 29. Not counted: 26.', '{"sides":37,"count":2,"modifier":5,"keep":"highest"}', '{"sides":37,"count":2,"values":[29,26],"total":34,"modifier":5,"keep":"highest","droppedIndexes":[1]}');
INSERT INTO results VALUES (3, 'coin', '2027-01-08T19:42:00.000Z', 'Flipped a coin: Tails.', '{}', '{"face":"T","tallyH":0,"tallyT":1,"streakFace":"T","streakLen":1}');
INSERT INTO results VALUES (4, 'coin', '2027-01-08T19:42:00.000Z', 'Flipped a coin: Heads.', '{"tallyH":0,"tallyT":1,"streakFace":"T","streakLen":1}', '{"face":"H","tallyH":1,"tallyT":1,"streakFace":"H","streakLen":1}');
INSERT INTO results VALUES (5, 'number', '2027-01-08T19:42:00.000Z', 'Picked 3 numbers from −1,000,000,000 to 100: −444,044,826; −766,756,301; −122,934,505.', '{"min":-1000000000,"max":100,"count":3,"noRepeat":true}', '{"min":-1000000000,"max":100,"values":[-444044826,-766756301,-122934505]}');
INSERT INTO results VALUES (6, 'names', '2027-01-08T19:42:00.000Z', 'Drawn from 4 names: O''Neil, Ada.', '{"names":["Zoë","O''Neil, Ada","김민준","🎲 Leo"],"count":1,"noRepeat":true}', '{"picked":["O''Neil, Ada"],"entrantCount":4,"remainingCount":3}');
INSERT INTO results VALUES (7, 'names', '2027-01-08T19:42:00.000Z', 'Drawn from 3 names: 김민준.', '{"names":["Zoë","O''Neil, Ada","김민준","🎲 Leo"],"count":1,"noRepeat":true,"drawn":["O''Neil, Ada"]}', '{"picked":["김민준"],"entrantCount":3,"remainingCount":2}');
INSERT INTO results VALUES (8, 'teams', '2027-01-08T19:42:00.000Z', 'Made 2 teams. Team 1: 김민준, 🎲 Leo. Team 2: Zoë; O''Neil, Ada.', '{"names":["Zoë","O''Neil, Ada","김민준","🎲 Leo"],"teamCount":2}', '{"teams":[["김민준","🎲 Leo"],["Zoë","O''Neil, Ada"]]}');
INSERT INTO results VALUES (9, 'order', '2027-01-08T19:42:00.000Z', 'Shuffled 4 names. 1st: 🎲 Leo. 2nd: 김민준. 3rd: Zoë. 4th: O''Neil, Ada.', '{"names":["Zoë","O''Neil, Ada","김민준","🎲 Leo"]}', '{"picked":["🎲 Leo","김민준","Zoë","O''Neil, Ada"]}');
INSERT INTO results VALUES (10, 'names', '2027-01-08T19:42:00.000Z', 'Drawn from 2 names: Maya.', '{"names":["Maya","Jun"],"count":1,"noRepeat":true}', '{"picked":["Maya"],"entrantCount":2,"remainingCount":1}');
INSERT INTO results VALUES (11, 'ladder', '2027-01-08T19:42:00.000Z', 'Ladder results. Maya: Safe. Player 2: Safe. Player 3: Safe. Player 4: Pays. Player 5: Safe. Player 6: Safe.', '{"players":["Maya","Player 2","Player 3","Player 4","Player 5","Player 6"],"prizes":["Pays","Safe","Safe","Safe","Safe","Safe"]}', '{"players":["Maya","Player 2","Player 3","Player 4","Player 5","Player 6"],"prizes":["Safe","Safe","Pays","Safe","Safe","Safe"],"rungs":[{"col":1,"row":1},{"col":3,"row":1},{"col":0,"row":2},{"col":2,"row":2},{"col":3,"row":3},{"col":0,"row":4},{"col":2,"row":4},{"col":1,"row":5},{"col":4,"row":5},{"col":4,"row":6},{"col":1,"row":7},{"col":3,"row":7},{"col":4,"row":8},{"col":4,"row":9}],"mapping":[0,3,1,2,4,5]}');
INSERT INTO draws VALUES (1, 0, 6, '9e027c07', '[4294967294]', 2650962951);
INSERT INTO draws VALUES (1, 1, 6, 'a7c90817', '[]', 2814969879);
INSERT INTO draws VALUES (2, 0, 37, 'eba803d0', '[]', 3953656784);
INSERT INTO draws VALUES (2, 1, 37, '8e6e3c59', '[]', 2389589081);
INSERT INTO draws VALUES (3, 0, 2, 'd6624d49', '[]', 3596766537);
INSERT INTO draws VALUES (4, 0, 2, '2af266fa', '[]', 720529146);
INSERT INTO draws VALUES (5, 0, 1000000101, '9858c8b0', '[]', 2555955376);
INSERT INTO draws VALUES (5, 1, 1000000100, '0de70433', '[4174799819,4256161021]', 233243699);
INSERT INTO draws VALUES (5, 2, 1000000099, '6fe1bf7a', '[]', 1877065594);
INSERT INTO draws VALUES (6, 0, 4, 'd031d861', '[]', 3492927585);
INSERT INTO draws VALUES (7, 0, 3, 'acad57e8', '[]', 2897041384);
INSERT INTO draws VALUES (8, 0, 4, '6b92dd4d', '[]', 1804787021);
INSERT INTO draws VALUES (8, 1, 3, '2eaf095c', '[]', 783223132);
INSERT INTO draws VALUES (8, 2, 2, '3202c05c', '[]', 839041116);
INSERT INTO draws VALUES (9, 0, 4, '08059da1', '[]', 134585761);
INSERT INTO draws VALUES (9, 1, 3, 'f0ae7911', '[]', 4037966097);
INSERT INTO draws VALUES (9, 2, 2, 'a5c95874', '[]', 2781436020);
INSERT INTO draws VALUES (10, 0, 2, '521b7290', '[]', 1377530512);
INSERT INTO draws VALUES (11, 0, 3, '096e9c01', '[]', 158243841);
INSERT INTO draws VALUES (11, 1, 10, '2d4d19c8', '[]', 760027592);
INSERT INTO draws VALUES (11, 2, 9, '0de7d50f', '[]', 233297167);
INSERT INTO draws VALUES (11, 3, 3, 'c43d51e0', '[]', 3292352992);
INSERT INTO draws VALUES (11, 4, 8, 'ed5bd29b', '[]', 3982217883);
INSERT INTO draws VALUES (11, 5, 7, '07c30a17', '[]', 130222615);
INSERT INTO draws VALUES (11, 6, 6, '3434ae0b', '[]', 875867659);
INSERT INTO draws VALUES (11, 7, 3, 'd2ef3af6', '[]', 3538893558);
INSERT INTO draws VALUES (11, 8, 7, '966bbc21', '[]', 2523642913);
INSERT INTO draws VALUES (11, 9, 6, '4eb5c8ff', '[]', 1320536319);
INSERT INTO draws VALUES (11, 10, 3, '8f95c528', '[]', 2408957224);
INSERT INTO draws VALUES (11, 11, 8, '1fc902b2', '[]', 533267122);
INSERT INTO draws VALUES (11, 12, 7, '0bd55949', '[]', 198531401);
INSERT INTO draws VALUES (11, 13, 6, 'e29621f9', '[]', 3801489913);
INSERT INTO draws VALUES (11, 14, 3, 'f7e9b33c', '[]', 4159288124);
INSERT INTO draws VALUES (11, 15, 7, '97240c55', '[]', 2535722069);
INSERT INTO draws VALUES (11, 16, 6, '8d302ea9', '[]', 2368745129);
INSERT INTO draws VALUES (11, 17, 5, '5e4939d1', '[]', 1581857233);
INSERT INTO draws VALUES (11, 18, 4, '63e48347', '[]', 1675920199);
INSERT INTO draws VALUES (11, 19, 6, '10e31dbf', '[]', 283319743);
INSERT INTO draws VALUES (11, 20, 5, '6499e2a4', '[]', 1687806628);
INSERT INTO draws VALUES (11, 21, 4, 'fd00c215', '[]', 4244685333);
INSERT INTO draws VALUES (11, 22, 3, '3b2c7a27', '[]', 992770599);
INSERT INTO draws VALUES (11, 23, 2, 'be0d5bad', '[]', 3188546477);
INSERT INTO setups VALUES (1, 'Attack', 'dice', '{"sides":37,"count":2,"modifier":5,"keep":"highest"}', '2027-01-08T19:42:00.000Z');
INSERT INTO setups VALUES (2, 'Raffle', 'number', '{"min":-1000000000,"max":100,"count":3,"noRepeat":true}', '2027-01-08T19:42:00.000Z');
INSERT INTO setups VALUES (3, 'Class', 'names', '{"names":["Zoë","O''Neil, Ada","김민준","🎲 Leo"],"count":1,"noRepeat":true,"teamCount":2}', '2027-01-08T19:42:00.000Z');
INSERT INTO setups VALUES (4, 'Quiz', 'teams', '{"names":["Zoë","O''Neil, Ada","김민준","🎲 Leo"],"count":1,"noRepeat":true,"teamCount":2}', '2027-01-08T19:42:00.000Z');
INSERT INTO setups VALUES (5, 'Race', 'order', '{"names":["Zoë","O''Neil, Ada","김민준","🎲 Leo"],"count":1,"noRepeat":true,"teamSize":2}', '2027-01-08T19:42:00.000Z');
INSERT INTO setups VALUES (6, 'Dinner', 'ladder', '{"players":["Maya","","","",""],"prizes":["Pays","Safe","Safe","Safe","Safe"],"presetId":"whoPays","playMode":"auto"}', '2027-01-08T19:42:00.000Z');
INSERT INTO app_state VALUES ('entitlement', '{"trialStart":"2026-12-31T19:42:00.000Z","proOwned":true,"proCheckedAt":"2027-01-08T19:42:00.000Z"}');
INSERT INTO app_state VALUES ('onboarding', '{"hasSeenWelcome":true}');
INSERT INTO app_state VALUES ('settings', '{"reduceMotion":true,"haptics":false,"autoSpeak":true,"speechRate":1.25,"retention":500}');
INSERT INTO app_state VALUES ('input/dice', '{"sides":37,"count":3,"modifier":5,"keep":"highest"}');
INSERT INTO app_state VALUES ('coin', '{"tallyH":1,"tallyT":1,"streakFace":"H","streakLen":1}');
INSERT INTO app_state VALUES ('input/pick', '{"mode":"names","minText":"-1,000,000,000","maxText":"100","countText":"3","noRepeatNumbers":true,"namesText":"Maya\nJun","setupId":null,"nameCount":1,"noRepeatNames":true,"teamField":"teamSize","teamCount":2,"teamSize":2}');
INSERT INTO app_state VALUES ('namePool/3', '{"drawn":["O''Neil, Ada","김민준"]}');
INSERT INTO app_state VALUES ('namePool/unsaved', '{"drawn":["Maya"]}');
INSERT INTO app_state VALUES ('input/ladder', '{"players":["Maya","","","","",""],"prizes":["Pays","Safe","Safe","Safe","Safe","Safe"],"presetId":"whoPays","playMode":"auto"}');
