const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const {
  AndroidConfig,
  IOSConfig,
  withStringsXml,
  withXcodeProject,
} = require("expo/config-plugins");

const IOS_TARGET_NAME = "ExpoWidgetsTarget";

/** `locales` in app.config.ts writes the translations, and a resource also needs a default. */
function withAndroidDefault(config, descriptions) {
  return withStringsXml(config, (modConfig) => {
    const item = AndroidConfig.Resources.buildResourceItem({
      name: "widget_description",
      value: descriptions.en,
    });
    AndroidConfig.Strings.setStringItem([item], modConfig.modResults);
    return modConfig;
  });
}

/** SwiftUI looks the English description up in the extension's own Localizable.strings. */
function withIosTranslations(config, descriptions) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, IOS_TARGET_NAME);
    if (!project.buildPhase("Resources", targetUuid)) {
      project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
    }

    for (const [language, description] of Object.entries(descriptions)) {
      const groupName = `${IOS_TARGET_NAME}/${language}.lproj`;
      const directory = path.join(modConfig.modRequest.platformProjectRoot, groupName);
      mkdirSync(directory, { recursive: true });
      writeFileSync(
        path.join(directory, "Localizable.strings"),
        `${JSON.stringify(descriptions.en)} = ${JSON.stringify(description)};\n`,
      );
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      IOSConfig.XcodeUtils.addResourceFileToGroup({
        filepath: `${language}.lproj/Localizable.strings`,
        groupName,
        project,
        isBuildFile: true,
        targetUuid,
      });
    }
    return modConfig;
  });
}

/**
 * Translates the description in the widget picker, which both widget libraries take in one language.
 *
 * @type {import("expo/config-plugins").ConfigPlugin<Record<string, string>>}
 */
module.exports = function withWidgetDescription(config, descriptions) {
  return withIosTranslations(withAndroidDefault(config, descriptions), descriptions);
};
