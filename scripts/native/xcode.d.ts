/** The part of the untyped `xcode` package that the checks use. */
declare module 'xcode' {
  /** Objects by id. The parser stores each object's comment as a string under `<id>_comment`. */
  type Section<Entry> = Record<string, Entry | string>;

  interface BuildPhase {
    files: { value: string; comment: string }[];
  }

  interface Project {
    parseSync(): Project;
    hash: {
      project: {
        objects: {
          [sectionName: string]: Section<object>;
          PBXSourcesBuildPhase: Section<BuildPhase>;
          PBXResourcesBuildPhase: Section<BuildPhase>;
        };
      };
    };
  }

  export function project(pbxprojPath: string): Project;
}
